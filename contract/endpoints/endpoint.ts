import type * as z from 'zod';

import type {Role} from '../schemas/accounts';
import type {ItemisedSubject, ReadSubject} from '../schemas/auditActions';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export type Endpoint = {
  summary: string;
  allow: 'anyone' | 'signedIn' | readonly Role[];
  adminOnly?: boolean;
  /** The request or reply contains a password, token or code, so neither is stored for replay. */
  hasSecret?: boolean;
  /** The kind of record in the reply, which is then logged as read. Itemised kinds log themselves. */
  reads?: Exclude<ReadSubject, ItemisedSubject>;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** Takes multipart with one part named `file`; `body` then describes the other parts. */
  upload?: {maxBytes: number};
  body?: z.ZodType;
  /** The JSON reply's schema, which drops any other field, or the media type of a file or stream. */
  reply?: z.ZodType | string;
  /** 200 by default, or 204 where there is no reply. */
  status?: 200 | 201 | 202;
};

export type EndpointTable = Record<`${Method} /${string}`, Endpoint>;
