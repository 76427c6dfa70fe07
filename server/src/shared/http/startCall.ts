import {accessOf} from '../access/access';
import {createScope} from '../access/accessScope';
import type {Caller} from '../access/actor';
import type {Database} from '../database/connect';
import type {Services} from '../services';
import {clinicDay} from '../time/clinicTime';
import {saveEffects} from '../work/saveEffects';
import {startWork} from '../work/startWork';
import type {AnyCall, Http} from './call';
import type {Route, RouteInput} from './route';

/** A request that has passed its guard and its validator. */
export type Request = {
  route: Route;
  http: Http;
  services: Services;
  actor: Caller | null;
  input: RouteInput;
};

export const startCall = ({services, actor, http}: Request, db: Database, doneAt?: string) => {
  const {work, effects} = startWork(services, db, actor, doneAt);
  const scope = actor?.role ? createScope(db, accessOf(actor)) : undefined;
  const today = actor?.clinicId ? clinicDay(actor.clinic.timezone, work.now).today : undefined;
  const call: AnyCall = Object.assign(work, {actor, http, scope, today});
  return {call, effects};
};

export const runBefore = async (request: Request) => {
  const {route, services, input} = request;
  if (!route.before) {
    return undefined;
  }
  const {call, effects} = startCall(request, services.unscopedDb);
  const result = await route.before(call, input);
  await saveEffects(services.unscopedDb, effects);
  return result;
};
