import type {BatchedRead} from '../../../../contract/schemas/batch';
import {digest} from '../access/secrets';
import {auditRead, type ReadRecord} from '../audit/auditRead';
import {type Effects, saveEffects} from '../work/saveEffects';
import {startWork} from '../work/startWork';
import {type JsonReply, jsonResponse, toJsonReply} from './replies';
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

type Conditions = Omit<BatchedRead, 'url'>;

const handleRead = async (request: Request, knownTag?: string) => {
  const {route, services, actor, input} = request;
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
  return {call, effects, result, searchText, saveSearch};
};

/** A JSON reply, with the effects to store before it is returned. An unchanged one has none. */
export const answerRead = async (
  request: Request,
  {etag: knownTag, isCopy}: Conditions,
): Promise<JsonReply & {etag: string; effects?: Effects}> => {
  const {route} = request;
  const {call, effects, result, searchText, saveSearch} = await handleRead(request, knownTag);
  const reply = toJsonReply(route, result);
  const etag = `"${digest(reply.body ?? '')}"`;
  // A proxy that compresses replies marks the tag as weak, so it is looked for, not compared.
  if (knownTag?.includes(etag)) {
    return {status: 304, body: null, etag};
  }
  if (knownTag) {
    await saveSearch();
  }
  if (route.reads && !searchText && reply.status < 400) {
    auditRead(call, route.reads, recordsIn(result as ReadRecord));
  }
  return {...reply, etag, effects: isCopy ? asCopy(effects) : effects};
};

/** Nothing is returned until its audit entries are stored; an unchanged poll returns and logs nothing. */
export const runRead = async (request: Request) => {
  const {route, http, services} = request;
  const {'if-none-match': knownTag, 'x-purpose': purpose} = http.env.incoming.headers;
  if (typeof route.reply === 'string') {
    const {effects, result} = await handleRead(request);
    await saveEffects(services.unscopedDb, effects);
    return result as Response;
  }
  const answer = await answerRead(request, {etag: knownTag, isCopy: purpose === 'copy'});
  if (answer.effects) {
    await saveEffects(services.unscopedDb, answer.effects);
  }
  return jsonResponse(answer, {etag: answer.etag});
};
