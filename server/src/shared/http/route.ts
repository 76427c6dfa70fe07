import type * as z from 'zod';

import type {Endpoint, Method} from '../../../../contract/endpoints/endpoint';
import {
  type EndpointName,
  type EndpointOf,
  ENDPOINTS,
} from '../../../../contract/endpoints/endpoints';
import type {Role} from '../../../../contract/schemas/accounts';
import type {ReadRecord} from '../audit/auditRead';
import type {DataMigration} from '../database/migrate';
import type {Job, Sweep} from '../jobs/job';
import type {AuditedKind, RecordKind} from '../records/recordKind';
import type {Refusal} from '../refusals/Refusal';
import type {Listener} from '../work/hook';
import type {AnyCall, Call, PublicCall, SignedInCall} from './call';

export type UploadedFile = {name: string; bytes: Buffer};

/** A reply whose status differs from the route's usual one. */
export class WithStatus<Body> {
  constructor(
    readonly status: 200 | 201 | 202,
    readonly body: Body,
  ) {}
}

type CallFor<Declared> = Declared extends {allow: readonly (infer Allowed extends Role)[]}
  ? Call<Allowed>
  : Declared extends {allow: 'signedIn'}
    ? SignedInCall
    : PublicCall;

type InputFor<Declared> = {
  [Part in keyof Declared & ('params' | 'query' | 'body')]: z.output<Declared[Part]>;
} & (Declared extends {upload: object} ? {file: UploadedFile} : unknown);

type Logged<Declared> = Declared extends {reads: string}
  ? ReadRecord | {items: ReadRecord[]}
  : unknown;

type ResultFor<Declared> = Declared extends {reply: infer Reply extends z.ZodType}
  ? (z.input<Reply> & Logged<Declared>) | WithStatus<z.input<Reply>> | Refusal
  : Declared extends {reply: string}
    ? Response
    : unknown;

type Handlers<Declared, Before> = {
  /** A 403 from this route is logged as a refusal of this kind of record. */
  auditRefusals?: AuditedKind;
  /** For a search of patients, which is logged by its text and not by its result. */
  searchText?: (input: InputFor<Declared>) => string | undefined;
  /** It always returns the same object, which is therefore encoded once. */
  isConstant?: boolean;
  /** Runs before the transaction: for slow work, and for counts that a refusal must not undo. */
  before?: (call: CallFor<Declared>, input: InputFor<Declared>) => Promise<Before>;
  /** One transaction, unless a GET. A thrown refusal rolls it back; a returned one commits it. */
  handle: (
    call: CallFor<Declared>,
    input: InputFor<Declared> & {before: Before},
  ) => Promise<ResultFor<Declared>> | ResultFor<Declared>;
};

export type RouteInput = {params: unknown; query: unknown; body: unknown; file?: UploadedFile};

export type Route = Endpoint & {
  method: Lowercase<Method>;
  path: string;
  auditRefusals?: AuditedKind;
  searchText?: (input: RouteInput) => string | undefined;
  isConstant?: boolean;
  before?: (call: AnyCall, input: RouteInput) => Promise<unknown>;
  handle: (call: AnyCall, input: RouteInput & {before: unknown}) => unknown;
};

/** Binds an endpoint of the contract to its handler. */
export const route = <Name extends EndpointName, Before = undefined>(
  name: Name,
  handlers: Handlers<EndpointOf<Name>, Before> | Handlers<EndpointOf<Name>, undefined>['handle'],
) => {
  const [method = '', path] = name.split(' ');
  return {
    ...ENDPOINTS[name],
    ...(typeof handlers === 'function' ? {handle: handlers} : handlers),
    method: method.toLowerCase(),
    path,
  } as unknown as Route;
};

const hasParameter = ({path}: Route) => Number(path.includes(':'));

/** Fixed paths go first, so that `/patients/changes` is never taken for a patient's ID. */
export const inMatchingOrder = (routes: Route[]) =>
  routes.toSorted((a, b) => hasParameter(a) - hasParameter(b));

export type Feature = {
  routes: Route[];
  jobs?: Job<never>[];
  sweeps?: Sweep[];
  recordKinds?: RecordKind[];
  listeners?: Listener[];
  dataMigrations?: DataMigration[];
};
