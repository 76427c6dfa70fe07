import type {FileContent} from '../../shared/device/files';
import type {ApiError} from '../http/apiError';
import type {Tag} from '../cache/tags';
import type {ApiRequest} from '../http/request';
import type {TextKey} from '../localisation/translator';
import type {RouteName, Routes} from '../navigation/routes';

/** A text key with its namespace, such as `queue:writes.checkIn`, translated when it is shown. */
export type Wording = {key: TextKey; values?: Record<string, string | number>};

/** Everything that the send queue needs to know about a write. It is stored as it is. */
export type WritePlan<Reply = unknown> = Pick<
  ApiRequest<Reply>,
  'method' | 'path' | 'body' | 'reply'
> & {
  /** IDs that exist on the server only once this write has landed. */
  creates?: readonly string[];
  /** It waits behind any earlier write that creates one of these and needs attention. */
  needs?: readonly string[];
  refreshes?: readonly Tag[];
  /** Its `pending` rule shows all that it changes, so its refetch can wait for another. */
  isShownWhole?: boolean;
  /** "Check in Asha Rao". A write with no title is never listed, and is dropped if refused. */
  title?: Wording;
  /** What is not true yet: "Not in the queue yet". */
  caveat?: Wording;
  /** A newer write with the same slot replaces an unsent or refused older one. */
  slot?: string;
  /** On a 409, `yield` drops the write and says so: the server's version wins. */
  onConflict?: 'yield';
  /** If it is still unsent after the clinic's day has ended: ask first, or drop it. */
  onEarlierDay?: 'confirm' | 'drop';
  /** It does no harm if it lands twice, so it is sent however long it has waited. */
  isSafeToRepeat?: boolean;
  /** It needs no request if the reply to an earlier write has all of these fields. */
  isDoneIfReplied?: Record<string, string>;
  /** The screen where a refusal can be corrected. */
  fix?: {[Name in RouteName]: {screen: Name; params: Routes[Name]}}[RouteName];
};

export type NewWrite<Input = unknown, Reply = unknown> = WritePlan<Reply> & {
  kind: string;
  /** What `definePending` needs in order to show it in a list. */
  input: Input;
  file?: FileContent;
};

/**
 * `waiting` will be sent. `sent` has landed, and stays in lists until the cache has it. The others need
 * attention: `refused` by the server, `held` for its age, or `blocked` behind one of those.
 */
export type WriteStatus = 'waiting' | 'sent' | 'refused' | 'held' | 'blocked';

export type QueuedWrite<Input = unknown, Reply = unknown> = Omit<NewWrite<Input, Reply>, 'file'> & {
  /** The idempotency key. */
  key: string;
  order: number;
  status: WriteStatus;
  /** By the server's clock. */
  queuedAt: string;
  file?: {name: string; mimeType: string; chunkCount: number};
  error?: ApiError;
  /** The user has said to send it whatever its age. */
  isConfirmed?: boolean;
};

export type Answer<Reply = unknown> =
  | {status: 'sent'; reply: Reply}
  | {status: 'refused'; error: ApiError}
  /** The server cannot be reached just now, or the write is behind one that needs attention. */
  | {status: 'waiting'};

export type Receipt<Reply = unknown> = {key: string; answer: Promise<Answer<Reply>>};

export type Outbox = {
  enqueue: (write: NewWrite, ...more: Omit<NewWrite, 'file'>[]) => Promise<Receipt>;
  /** Sends a refused write again, or confirms a held one. */
  retry: (key: string) => Promise<void>;
  /** Also discards the writes that depend on it. */
  discard: (key: string) => Promise<void>;
  sendNow: () => Promise<void>;
};

export const needsAttention = ({status}: {status: WriteStatus}) =>
  status !== 'waiting' && status !== 'sent';
