import {TrieRouter} from 'hono/router/trie-router';

import type {BatchedRead} from '../../../../contract/schemas/batch';
import {CallerChanged} from '../access/rememberCallers';
import {Refusal} from '../refusals/Refusal';
import {toRefusal} from '../refusals/toRefusal';
import {type Effects, saveEffects} from '../work/saveEffects';
import type {Call} from './call';
import {validateAddress} from './readInput';
import {type JsonReply, toRefusalReply} from './replies';
import {inMatchingOrder, route as bindRoute, type Route} from './route';
import {answerRead} from './runRead';
import {withGuard} from './withGuard';

type Answer = JsonReply & {etag?: string; effects?: Effects};

const joinEffects = (first: Effects, second: Effects): Effects => ({
  ...first,
  audits: [...first.audits, ...second.audits],
  broadcasts: [...first.broadcasts, ...second.broadcasts],
  notices: [...first.notices, ...second.notices],
  jobs: [...first.jobs, ...second.jobs],
});

/** `GET /batch`, over those of the routes that need a session and answer with JSON. */
export const batchRoute = (routes: Route[]) => {
  const router = new TrieRouter<Route>();
  inMatchingOrder(routes)
    .filter(
      ({method, allow, reply}) =>
        method === 'get' && allow !== 'anyone' && typeof reply === 'object',
    )
    .forEach(route => router.add('GET', route.path, route));

  const answer = async ({services, actor, http}: Call, read: BatchedRead): Promise<Answer> => {
    const [path = '', search] = read.url.split('?');
    const [[match]] = router.match('GET', path);
    if (!match) {
      return toRefusalReply(new Refusal(404, 'route_unknown'));
    }
    const [route, params] = match as [Route, Record<string, string>];
    const query = Object.fromEntries(new URLSearchParams(search));
    const request = {route, services, actor, http};
    return withGuard(
      request,
      () => params.id ?? query.patientId,
      () => {
        const input = {...validateAddress(route, params, query), body: undefined};
        return answerRead({...request, input}, read);
      },
    ).catch(error => {
      if (error instanceof CallerChanged) {
        throw error;
      }
      const refusal = toRefusal(error);
      if (!refusal) {
        services.logger.error({route: route.path, error}, 'request failed');
      }
      return toRefusalReply(refusal ?? new Refusal(500, 'server_fault'));
    });
  };

  return bindRoute('GET /batch', async (call, {query}) => {
    call.services.pacer.spend(call.services.tenant, Math.max(0, query.reads.length - 1));
    const services = {...call.services, unscopedDb: call.services.openPipeline()};
    const pipelinedCall = {...call, services};
    const items = await Promise.all(query.reads.map(read => answer(pipelinedCall, read)));
    const effects = items.flatMap(item => item.effects ?? []);
    if (effects.length > 0) {
      await saveEffects(call.unscopedDb, effects.reduce(joinEffects));
    }
    return {items};
  });
};
