import type {Caller} from '../access/actor';
import {auditRefusal} from '../audit/auditRefusal';
import {accessDenied, Refusal} from '../refusals/Refusal';
import type {Services} from '../services';
import {readInput} from './readInput';
import type {Http, Route} from './route';
import {runRead} from './runRead';
import {runWrite} from './runWrite';

// Each upload is held in memory until it is stored.
const MAX_UPLOADS_AT_ONCE = 16;
let uploadCount = 0;

const mayCall = ({allow, adminOnly}: Route, caller: Caller) =>
  (typeof allow === 'string' || (caller.role !== null && allow.includes(caller.role))) &&
  (!adminOnly || caller.isAdmin);

const inUploadSlot = (run: () => Promise<Response>) => {
  if (uploadCount >= MAX_UPLOADS_AT_ONCE) {
    throw new Refusal(503, 'server_busy');
  }
  uploadCount++;
  return run().finally(() => uploadCount--);
};

/** Guard, validator, handler. */
export const serveRoute = (route: Route, services: Services) => async (http: Http) => {
  const actor =
    route.allow === 'anyone'
      ? null
      : await services.authenticate(http.env.incoming.headers.authorization);
  const run = async () => {
    const request = {route, http, services, actor, input: await readInput(route, http)};
    return route.method === 'get' ? runRead(request) : runWrite(request);
  };
  try {
    if (actor && !mayCall(route, actor)) {
      throw accessDenied();
    }
    return await (route.upload ? inUploadSlot(run) : run());
  } catch (error) {
    if (actor && route.auditRefusals && error instanceof Refusal && error.status === 403) {
      await auditRefusal(services, route.auditRefusals, actor, http);
    }
    throw error;
  }
};
