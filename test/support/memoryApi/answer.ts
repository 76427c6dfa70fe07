import {IDLE_LIMIT_MS, timesOutWhenIdle} from '../../../contract/rules/sessionLimits';
import {ROLES} from '../../../contract/schemas/accounts';
import {accessDenied, Refusal} from '../../../server/src/shared/refusals/Refusal';
import {validate} from '../../../server/src/shared/refusals/validate';
import {accountRoutes} from './accountRoutes';
import {centreRoutes} from './centreRoutes';
import {consultingRoutes} from './consultingRoutes';
import {patientAndQueueRoutes} from './patientAndQueueRoutes';

const ROUTES = {...accountRoutes, ...patientAndQueueRoutes, ...consultingRoutes, ...centreRoutes};
const ID = /[0-9a-f-]{36}/;

const authorise = ({data, now, token}, roles) => {
  const session = data.sessions.get(token);
  const role = session?.member?.role;
  if (!session || (timesOutWhenIdle(role) && now - session.activeAt >= IDLE_LIMIT_MS)) {
    throw new Refusal(401, 'session_expired');
  }
  if (!roles.includes(role)) {
    throw accessDenied();
  }
  return session;
};

const answerBatch = async (moment, token, search) => {
  authorise({...moment, token}, ROLES);
  const items = [];
  for (const {url} of JSON.parse(new URLSearchParams(search).get('reads'))) {
    const {status, text: body} = await answer(moment, {method: 'GET', url, token});
    items.push({status, body});
  }
  return {status: 200, text: JSON.stringify({items})};
};

const run = async (moment, {method, url, token, body, idempotencyKey}) => {
  const [path, search = ''] = url.split('?');
  if (path === '/batch') {
    return answerBatch(moment, token, search);
  }
  const route = ROUTES[`${method} ${path.replace(ID, ':id')}`];
  if (!route) {
    throw new Refusal(404, 'route_unknown');
  }
  const {data, now} = moment;
  const session = route.allow && authorise({...moment, token}, route.allow);
  const member = session?.member;
  const clinic = data.clinics.find(({id}) => id === member?.clinicId);
  const call = {...moment, token, member, clinic, id: ID.exec(path)?.[0]};
  if (method === 'GET') {
    const query = Object.fromEntries(new URLSearchParams(search));
    return {status: 200, text: JSON.stringify(route.handle(call, query))};
  }

  const replayKey = idempotencyKey && `${member?.id} ${idempotencyKey}`;
  const request = JSON.stringify([method, url, body]);
  const first = replayKey && data.replays.get(replayKey);
  if (first && first.request !== request) {
    throw new Refusal(422, 'idempotency_key_reused');
  }
  if (first) {
    return first;
  }
  const result = await route.handle(call, route.body ? validate(route.body, body ?? {}) : body);
  const reply = {status: call.status ?? (result ? 200 : 204), text: JSON.stringify(result)};
  data.replays.set(replayKey, {...reply, request});
  if (session) {
    session.activeAt = now;
  }
  return reply;
};

/** Guard, validator and handler, as on the real server. */
export const answer = async (moment, request) => {
  try {
    return await run(moment, request);
  } catch (error) {
    if (error instanceof Refusal) {
      return {status: error.status, text: JSON.stringify(error.body)};
    }
    throw error;
  }
};
