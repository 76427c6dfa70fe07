import type {AuditAction} from '../../../../contract/schemas/auditActions';
import type {EventType} from '../../../../contract/schemas/events';
import type {NoticeKind} from '../../../../contract/schemas/noticeKinds';
import type {Database} from '../database/connect';
import type {Audience} from '../events/audiences';
import type {Changed} from '../events/changed';
import type {Job} from '../jobs/job';
import type {Services} from '../services';

export type Audited = {
  id: string;
  /** Needed only when the caller has none: a centre, or a job. */
  clinicId?: string;
  patientId?: string | null;
  /** For an entry that stands for a list. */
  recordCount?: number;
  /** Who did it, where that is not the caller: at sign-in. */
  actor?: {userId: string; memberId: string};
};

type NoticeValues = Record<string, string>;
type NoticeSubject = {id: string; clinicId: string; patientId: string | null};

/** One unit of work. What it audits, emits, notifies and enqueues commits with it or not at all. */
export type Work = {
  services: Services;
  /** Every clinic's rows. For a clinic's own tables, use the call's `scope` or `clinicScope`. */
  unscopedDb: Database;
  now: Date;
  /** `now`, as it is stored. */
  at: string;
  /** When the user did it. Earlier than `at` only for a write that waited on a device. */
  doneAt: string;
  audit: (action: AuditAction, record: Audited, detail?: string) => void;
  emit: (type: EventType, changed: string | Changed, ...to: Audience[]) => void;
  closeStreams: (audience: Audience) => void;
  /** Gives each audience a notice that opens the record, and pushes it to open apps. */
  notify: (kind: NoticeKind, record: NoticeSubject, to: Audience[], values?: NoticeValues) => void;
  /** Clinics take turns in each message channel. `clinicId` is needed only when the caller has none. */
  enqueue: <Payload>(job: Job<Payload>, payload: Payload, clinicId?: string) => void;
};
