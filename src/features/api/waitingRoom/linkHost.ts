import type {BasicDevice} from '../../../shared/device/device';
import {toRequest} from '../../http/request';

export type LinkKind = 'tokens' | 'displays';

/** What runs a token link or a display: the whole app, or the browser's small entry for them. */
export type LinkHost = {
  device: BasicDevice;
  /** Resolves with the reply, or rejects with an `ApiError`. */
  read: (path: string) => Promise<unknown>;
  /** By the server's clock. */
  now: Date;
};

export const linkPath = (kind: LinkKind, key: string) => toRequest(`GET /${kind}/:key`, {key}).path;
