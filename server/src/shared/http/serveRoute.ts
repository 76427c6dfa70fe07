import {CACHE_VERSION_HEADER} from '../../../../contract/cacheVersion';
import type {Caller} from '../access/actor';
import {CallerChanged} from '../access/rememberCallers';
import {tenantOf} from '../fairness/tenant';
import {noticeRestore} from '../restore/noticeRestore';
import type {Services} from '../services';
import {clientAddress} from './clientAddress';
import {inUploadSlot} from './inUploadSlot';
import {readInput} from './readInput';
import type {Http} from './call';
import type {Route, RouteInput} from './route';
import {runRead} from './runRead';
import {runWrite} from './runWrite';
import {withGuard} from './withGuard';

// A PDF or an export takes some ten queries.
const FILE_TURNS = 10;

const turnsOf = ({reply}: Route) =>
  typeof reply === 'string' && reply !== 'text/event-stream' ? FILE_TURNS : 1;

// The others act before they would have confirmed their caller: they stream, count or use a slot.
const canStartAgain = ({reply, before, upload}: Route) =>
  typeof reply !== 'string' && !before && !upload;

/** Guard, validator, handler. */
export const serveRoute = (route: Route, shared: Services) => (http: Http) => {
  const {incoming, outgoing} = http.env;
  const {authorization} = incoming.headers;
  let input: Promise<RouteInput> | undefined;

  const serveAs = async (actor: Caller | null, confirmCaller = shared.confirmCaller) => {
    const tenant = actor
      ? tenantOf(actor)
      : (`address:${clientAddress({http, services: shared})}` as const);
    const services = {...shared, ...shared.shareOf(tenant), confirmCaller};
    if (!actor && route.method !== 'get') {
      // After a restore under a running server, no old link or code may open a session.
      await noticeRestore(services);
    }
    if (actor?.role) {
      outgoing.setHeader(CACHE_VERSION_HEADER, actor.cacheVersion);
    }
    const run = async (fileMemory?: ArrayBuffer) => {
      input ??= readInput(route, http, fileMemory);
      const request = {route, http, services, actor, input: await input};
      return route.method === 'get' ? runRead(request) : runWrite(request);
    };
    const serve = () =>
      withGuard(
        {route, services, actor},
        () => http.req.param('id') ?? http.req.query('patientId'),
        () => (route.upload ? inUploadSlot(tenant, http, route.upload.maxBytes, run) : run()),
      );
    return shared.pacer.run(tenant, serve, turnsOf(route)).catch(error => {
      if (!(error instanceof CallerChanged)) {
        throw error;
      }
      outgoing.removeHeader(CACHE_VERSION_HEADER);
      return authenticateAndServe();
    });
  };

  const authenticateAndServe = async (): Promise<Response> =>
    serveAs(route.allow === 'anyone' ? null : await shared.authenticate(authorization));

  const recalled =
    route.allow !== 'anyone' && canStartAgain(route) && shared.recallCaller(authorization);
  return recalled ? serveAs(recalled.actor, recalled.confirmCaller) : authenticateAndServe();
};
