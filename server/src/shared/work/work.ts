import type {AuditAction} from '../../../../contract/schemas/auditActions';
import type {EventType} from '../../../../contract/schemas/events';
import type {NoticeKind} from '../../../../contract/schemas/notices';
import type {Database} from '../database/connect';
import type {Audience} from '../events/audiences';
import type {Job} from '../jobs/job';
import type {Services} from '../services';

export type AuditEntry = {
  /** Subject and past tense, such as `prescription.viewed`. */
  action: AuditAction;
  entityId: string;
  patientId?: string | null;
  /** The record's clinic. Needed only when the actor has none: a centre, or a job. */
  clinicId?: string;
  detail?: string;
};

export type NewNotice = {
  kind: NoticeKind;
  clinicId: string;
  subjectId: string;
  patientId: string;
  values?: Record<string, string>;
};

/** One unit of work. What it audits, emits, notifies and enqueues commits with it or not at all. */
export type Work = {
  services: Services;
  /** Every clinic's rows. For a clinic's own tables, use the call's `scope` or `clinicScope`. */
  unscopedDb: Database;
  now: Date;
  /** `now`, as it is stored. */
  at: string;
  audit: (entry: AuditEntry) => void;
  emit: (type: EventType, id: string, ...to: Audience[]) => void;
  closeStreams: (audience: Audience) => void;
  /** Stores a notice for the in-app list and pushes it to open apps. */
  notify: (audience: Audience, notice: NewNotice) => void;
  enqueue: <Payload>(job: Job<Payload>, payload: Payload) => void;
};
