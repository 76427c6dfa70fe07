import type {HttpBindings} from '@hono/node-server';
import type {Context} from 'hono';

import type {Role, TEAM} from '../../../../contract/schemas/accounts';
import type {AccessScope} from '../access/accessScope';
import type {Actor, Caller} from '../access/actor';
import type {Work} from '../work/work';

export type HttpEnv = {Bindings: HttpBindings};
export type Http = Context<HttpEnv>;

type CallBy<Who> = Work & {actor: Who; http: Http};
export type Call<Roles extends Role = Role> = CallBy<Actor<Roles>> & {
  scope: AccessScope;
  /** The date in the caller's clinic. A centre has none. */
  today: Roles extends 'centre' ? undefined : string;
};
export type TeamCall = Call<(typeof TEAM)[number]>;
export type ClinicCall = Call<Exclude<Role, 'centre'>>;
export type SignedInCall = CallBy<Caller>;
export type PublicCall = CallBy<null>;
export type AnyCall = CallBy<Caller | null>;
