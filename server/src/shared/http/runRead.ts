import {digest} from '../access/secrets';
import {saveEffects} from '../work/saveEffects';
import {jsonResponse, toJsonReply} from './replies';
import {type Request, runBefore, startCall} from './startCall';

/** Nothing is returned until its audit entries are stored; an unchanged poll returns and logs nothing. */
export const runRead = async (request: Request) => {
  const {route, http, services, input} = request;
  const before = await runBefore(request);
  const {call, effects} = startCall(request, services.unscopedDb);
  const result = await route.handle(call, {...input, before});
  if (typeof route.reply === 'string') {
    await saveEffects(services.unscopedDb, effects);
    return result as Response;
  }
  const reply = toJsonReply(route, result);
  const etag = `"${digest(reply.body ?? '')}"`;
  // A proxy that compresses replies marks the tag as weak, so it is looked for, not compared.
  if (http.env.incoming.headers['if-none-match']?.includes(etag)) {
    return jsonResponse({status: 304, body: null}, {etag});
  }
  await saveEffects(services.unscopedDb, effects);
  return jsonResponse(reply, {etag});
};
