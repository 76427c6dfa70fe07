import {digest} from '../access/secrets';
import {auditRead, type ReadRecord} from '../audit/auditRead';
import {type Effects, saveEffects} from '../work/saveEffects';
import {startWork} from '../work/startWork';
import {jsonResponse, toJsonReply} from './replies';
import {type Request, runBefore, startCall} from './startCall';

const recordsIn = (result: ReadRecord | {items: ReadRecord[]}) =>
  'items' in result ? result.items : [result];

/** Only the entries' wording changes, so calling a read a copy cannot hide it. */
const asCopy = (effects: Effects): Effects => ({
  ...effects,
  audits: effects.audits.map(entry => ({
    ...entry,
    action: entry.action?.replace(/\.viewed$/, '.copied'),
  })),
});

const logSearch = ({services, actor}: Request, clinicId: string, text: string) => {
  const {work, effects} = startWork(services, services.unscopedDb, actor);
  work.audit('patient.searched', {id: clinicId}, text);
  return saveEffects(services.unscopedDb, effects);
};

/** Nothing is returned until its audit entries are stored; an unchanged poll returns and logs nothing. */
export const runRead = async (request: Request) => {
  const {route, http, services, actor, input} = request;
  const {'if-none-match': knownTag, 'x-purpose': purpose} = http.env.incoming.headers;
  const before = await runBefore(request);
  const {call, effects} = startCall(request, services.unscopedDb);
  const searchText = route.searchText?.(input);
  const saveSearch = () =>
    searchText && actor?.clinicId && logSearch(request, actor.clinicId, searchText);
  // A search's entry does not depend on its result, so it is stored while the search runs.
  const [result] = await Promise.all([
    route.handle(call, {...input, before}),
    !knownTag && saveSearch(),
  ]);
  if (typeof route.reply === 'string') {
    await saveEffects(services.unscopedDb, effects);
    return result as Response;
  }
  const reply = toJsonReply(route, result);
  const etag = `"${digest(reply.body ?? '')}"`;
  // A proxy that compresses replies marks the tag as weak, so it is looked for, not compared.
  if (knownTag?.includes(etag)) {
    return jsonResponse({status: 304, body: null}, {etag});
  }
  if (knownTag) {
    await saveSearch();
  }
  if (route.reads && !searchText && reply.status < 400) {
    auditRead(call, route.reads, recordsIn(result as ReadRecord));
  }
  await saveEffects(services.unscopedDb, purpose === 'copy' ? asCopy(effects) : effects);
  return jsonResponse(reply, {etag});
};
