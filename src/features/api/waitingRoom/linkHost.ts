import type {BasicDevice} from '../../../shared/device/device';
import {type DataOf, toRequest} from '../../http/request';

export type LinkKind = 'tokens' | 'displays';
export type LinkReply = DataOf<'GET /tokens/:key'> | DataOf<'GET /displays/:key'>;

/** What runs a token link or a display: the whole app, or the browser's small entry for them. */
export type LinkHost = {
  device: BasicDevice;
  /** Resolves with the reply, or rejects with an `ApiError`. */
  read: (path: string) => Promise<unknown>;
  /** A reply that came before the page was first drawn. */
  firstReply?: LinkReply;
  /** By the server's clock. */
  now: Date;
};

export const linkPath = (kind: LinkKind, key: string) => toRequest(`GET /${kind}/:key`, {key}).path;
