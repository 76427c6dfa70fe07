import type {Session, SessionDetails} from '../../../contract/schemas/accounts';
import type {EventType} from '../../../contract/schemas/events';
import type {Device} from '../../shared/device/device';
import type {createListeners} from '../../shared/device/subscriptions';
import type {Tag, TagType} from '../cache/tags';
import type {ApiError} from '../http/apiError';
import type {ReplyStore} from '../cache/createReplyStore';
import type {Http} from '../http/request';
import type {Outbox} from '../outbox/write';
import type {ReadCache} from '../storage/readCache';
import type {Vault} from '../storage/vault';

/** The server's events, and `missed` after each reconnect and poll. */
export type LiveEvent = {type: EventType | 'missed'; id?: string};

export type Refetcher = {
  /** `concerns` is the only patient, or the doctor of the only queue, that has changed. */
  refresh: (tags: readonly Tag[], concerns?: string) => void;
  /** For a change that the screen shows already. */
  refreshLater: (tags: readonly Tag[]) => void;
  /** Says that the screen shows only this patient and the doctor's own queue, until the result is called. */
  focusOn: (patientId: string) => () => void;
};

export type MemberServices = {
  cache: ReadCache;
  http: Http;
  replies: ReplyStore;
  refetcher: Refetcher;
  outbox: Outbox;
  vault: Vault;
  tagTypes: readonly TagType[];
};

export type SessionControl = {
  /** Takes the reply to a sign-in. `email` is offered again after a lock. */
  startSession: (session: Session, email?: string) => Promise<void>;
  /** For a link or a switch, whose request ends the present token. */
  replaceSession: (request: () => Promise<Session>) => Promise<void>;
  update: (details: Partial<SessionDetails & Pick<Session, 'unlockKey'>>) => void;
  /** Works without the server. Wipes the read cache, and keeps unsent writes and drafts. */
  signOut: () => Promise<void>;
  lock: () => Promise<void>;
  /** Call on real input only. */
  noteActivity: () => void;
  getToken: () => string | undefined;
};

/** What thunks receive as their third argument. */
export type Services = {
  device: Device;
  http: Http;
  session: SessionControl;
  events: ReturnType<typeof createListeners<LiveEvent>>;
  member: MemberServices | null;
};

export const requireMember = ({member}: Services) => {
  if (!member) {
    throw {status: 401, code: 'session_expired'} satisfies ApiError;
  }
  return member;
};
