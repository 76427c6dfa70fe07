import type {Caller} from '../access/actor';
import {auditRefusal} from '../audit/auditRefusal';
import {accessDenied, Refusal} from '../refusals/Refusal';
import type {Services} from '../services';
import {inUploadSlot} from './inUploadSlot';
import {readInput} from './readInput';
import type {Http} from './call';
import type {Route} from './route';
import {runRead} from './runRead';
import {runWrite} from './runWrite';

const mayCall = ({allow, adminOnly}: Route, caller: Caller) =>
  (typeof allow === 'string' || (caller.role !== null && allow.includes(caller.role))) &&
  (!adminOnly || caller.isAdmin);

/** Guard, validator, handler. */
export const serveRoute = (route: Route, services: Services) => async (http: Http) => {
  const actor =
    route.allow === 'anyone'
      ? null
      : await services.authenticate(http.env.incoming.headers.authorization);
  const run = async (fileMemory?: ArrayBuffer) => {
    const request = {route, http, services, actor, input: await readInput(route, http, fileMemory)};
    return route.method === 'get' ? runRead(request) : runWrite(request);
  };
  try {
    if (actor && !mayCall(route, actor)) {
      throw accessDenied();
    }
    return await (route.upload ? inUploadSlot(route.upload.maxBytes, run) : run());
  } catch (error) {
    if (actor && route.auditRefusals && error instanceof Refusal && error.status === 403) {
      await auditRefusal(services, route.auditRefusals, actor, http);
    }
    throw error;
  }
};
