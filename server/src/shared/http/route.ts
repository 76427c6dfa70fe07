import type {HttpBindings} from '@hono/node-server';
import type {AnyPgColumn, PgTable} from 'drizzle-orm/pg-core';
import type {Context} from 'hono';
import type * as z from 'zod';

import type {Role} from '../../../../contract/schemas/accounts';
import type {Actor, Caller} from '../access/actor';
import type {Job, Sweep} from '../jobs/job';
import type {Refusal} from '../refusals/Refusal';
import type {Work} from '../work/work';

export type HttpEnv = {Bindings: HttpBindings};
export type Http = Context<HttpEnv>;

type Allow = 'anyone' | 'signedIn' | readonly Role[];

type CallBy<Who> = Work & {actor: Who; http: Http};
export type Call<Roles extends Role = Role> = CallBy<Actor<Roles>>;
export type SignedInCall = CallBy<Caller>;
export type PublicCall = CallBy<null>;
export type AnyCall = CallBy<Caller | null>;

type CallFor<Allowed extends Allow> = Allowed extends readonly Role[]
  ? Call<Allowed[number]>
  : Allowed extends 'signedIn'
    ? SignedInCall
    : PublicCall;

export type UploadedFile = {name: string; bytes: Buffer};

/** A reply whose status differs from the route's usual one. */
export class WithStatus<Body> {
  constructor(
    readonly status: 200 | 201 | 202,
    readonly body: Body,
  ) {}
}

type Schema = z.ZodType | undefined;
type Parsed<Declared> = Declared extends z.ZodType ? z.output<Declared> : undefined;
type Upload = {maxBytes: number} | undefined;

type Input<Params, Query, Body, File> = {
  params: Parsed<Params>;
  query: Parsed<Query>;
  body: Parsed<Body>;
  file: File extends undefined ? undefined : UploadedFile;
};

type Result<Reply> = Reply extends z.ZodType
  ? z.input<Reply> | WithStatus<z.input<Reply>> | Refusal
  : Reply extends string
    ? Response
    : unknown;

type Declaration<Allowed, Params, Query, Body, File, Reply> = {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  allow: Allowed;
  adminOnly?: boolean;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Takes multipart with one part named `file`; `body` then describes the other parts. */
  upload?: File;
  /** The JSON reply's schema, which drops any other field, or the media type of a `Response`. */
  reply?: Reply;
  /** 200 by default, or 204 where there is no reply. */
  status?: 200 | 201 | 202;
  /** The request or reply holds a password, token or code, so neither is kept for replay. */
  holdsSecret?: boolean;
  /** A 403 from this route is logged as `<subject>.refused`. */
  auditRefusals?: {
    subject: string;
    table: PgTable &
      Record<'id' | 'clinicId' | 'patientId', AnyPgColumn<{data: string; notNull: true}>>;
  };
};

export type RouteInput = {params: unknown; query: unknown; body: unknown; file?: UploadedFile};

export type Route = Declaration<
  Allow,
  z.ZodObject,
  z.ZodObject,
  z.ZodType,
  Upload,
  z.ZodType | string
> & {
  before?: (call: AnyCall, input: RouteInput) => Promise<unknown>;
  handle: (call: AnyCall, input: RouteInput & {before: unknown}) => unknown;
};

export const route = <
  const Allowed extends Allow,
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Body extends Schema = undefined,
  File extends Upload = undefined,
  Reply extends Schema | string = undefined,
  Before = undefined,
>(
  declaration: Declaration<Allowed, Params, Query, Body, File, Reply> & {
    /** Runs ahead of the transaction: for slow work, and for counts that must outlive a refusal. */
    before?: (call: CallFor<Allowed>, input: Input<Params, Query, Body, File>) => Promise<Before>;
    /** One transaction, unless a GET. A thrown refusal undoes the work; a returned one keeps it. */
    handle: (
      call: CallFor<Allowed>,
      input: Input<Params, Query, Body, File> & {before: Before},
    ) => Promise<Result<Reply>> | Result<Reply>;
  },
) => declaration as unknown as Route;

export type Feature = {routes: Route[]; jobs?: Job<never>[]; sweeps?: Sweep[]};
