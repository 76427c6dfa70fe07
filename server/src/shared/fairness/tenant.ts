import type {Caller} from '../access/actor';

/** Whose share of a scarce thing some work uses. */
export type Tenant =
  | `${'clinic' | 'centre' | 'user' | 'address' | 'archive'}:${string}`
  /** Jobs, sweeps and commands. */
  | 'server'
  /** Finding out who is calling. */
  | 'sessions';

export const tenantOf = (caller: Caller): Tenant => {
  if (caller.role === 'centre') {
    return `centre:${caller.centreId}`;
  }
  return caller.role ? `clinic:${caller.clinicId}` : `user:${caller.userId}`;
};
