import {CACHE_VERSION_HEADER} from '../../../../contract/cacheVersion';
import {tenantOf} from '../fairness/tenant';
import {noticeRestore} from '../restore/noticeRestore';
import type {Services} from '../services';
import {clientAddress} from './clientAddress';
import {inUploadSlot} from './inUploadSlot';
import {readInput} from './readInput';
import type {Http} from './call';
import type {Route} from './route';
import {runRead} from './runRead';
import {runWrite} from './runWrite';
import {withGuard} from './withGuard';

// A PDF or an export takes some ten queries.
const FILE_TURNS = 10;

const turnsOf = ({reply}: Route) =>
  typeof reply === 'string' && reply !== 'text/event-stream' ? FILE_TURNS : 1;

/** Guard, validator, handler. */
export const serveRoute = (route: Route, shared: Services) => async (http: Http) => {
  const actor =
    route.allow === 'anyone'
      ? null
      : await shared.authenticate(http.env.incoming.headers.authorization);
  const tenant = actor
    ? tenantOf(actor)
    : (`address:${clientAddress({http, services: shared})}` as const);
  const services = {...shared, ...shared.shareOf(tenant)};
  if (route.allow === 'anyone' && route.method !== 'get') {
    // After a restore under a running server, no old link or code may open a session.
    await noticeRestore(services);
  }
  if (actor?.role) {
    http.env.outgoing.setHeader(CACHE_VERSION_HEADER, actor.cacheVersion);
  }
  const run = async (fileMemory?: ArrayBuffer) => {
    const request = {route, http, services, actor, input: await readInput(route, http, fileMemory)};
    return route.method === 'get' ? runRead(request) : runWrite(request);
  };
  const serve = () =>
    withGuard(
      {route, services, actor},
      () => http.req.param('id') ?? http.req.query('patientId'),
      () => (route.upload ? inUploadSlot(tenant, http, route.upload.maxBytes, run) : run()),
    );
  return shared.pacer.run(tenant, serve, turnsOf(route));
};
