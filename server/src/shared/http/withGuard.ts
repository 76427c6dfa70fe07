import type {Caller} from '../access/actor';
import {auditRefusal} from '../audit/auditRefusal';
import {isTransient} from '../database/errors';
import {accessDenied, Refusal} from '../refusals/Refusal';
import type {Route} from './route';
import type {Request} from './startCall';

const mayCall = ({allow, adminOnly}: Route, caller: Caller) =>
  (typeof allow === 'string' || (caller.role !== null && allow.includes(caller.role))) &&
  (!adminOnly || caller.isAdmin);

/** Runs a route for a caller whose role allows it, and logs any refusal of the record asked for. */
export const withGuard = async <Result>(
  {route, services, actor}: Pick<Request, 'route' | 'services' | 'actor'>,
  readAskedId: () => string | undefined,
  run: () => Promise<Result>,
) => {
  try {
    if (actor && !mayCall(route, actor)) {
      throw accessDenied();
    }
    return await run();
  } catch (error) {
    // Even a refusal says something about the clinic's records.
    if (!isTransient(error)) {
      await services.confirmCaller();
    }
    if (actor && route.auditRefusals && error instanceof Refusal && error.status === 403) {
      await auditRefusal(services, route.auditRefusals, actor, readAskedId());
    }
    throw error;
  }
};
