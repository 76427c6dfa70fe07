import {setImmediate as nextTurn} from 'node:timers/promises';

import {withFields} from '../../../../contract/rules/withFields';
import type {BatchedRead} from '../../../../contract/schemas/batch';
import {digest} from '../access/secrets';
import {auditRead, type ReadRecord} from '../audit/auditRead';
import {auditSearch} from '../audit/auditSearch';
import {Refusal} from '../refusals/Refusal';
import {type Effects, saveEffects} from '../work/saveEffects';
import {type JsonReply, jsonResponse, toJsonReply} from './replies';
import type {Route} from './route';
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

type Conditions = Omit<BatchedRead, 'url'>;

const handleRead = async (request: Request, knownTag?: string) => {
  const {route, services, actor, input} = request;
  const before = await runBefore(request);
  const {call, effects} = startCall(request, services.unscopedDb);
  const searchText = route.searchText?.(input);
  const saveSearch = () => searchText && actor && auditSearch(services, actor, searchText);
  // A search's entry does not depend on its result, so it is stored while the search runs.
  const [result] = await Promise.all([
    route.handle(call, {...input, before}),
    (!knownTag && saveSearch()) || services.confirmCaller(),
  ]);
  return {call, effects, result, searchText, saveSearch};
};

const toEffects = (
  {route}: Request,
  {call, effects, result, searchText}: Awaited<ReturnType<typeof handleRead>>,
  isCopy?: boolean,
) => {
  if (route.reads && !searchText && !(result instanceof Refusal)) {
    auditRead(call, route.reads, recordsIn(result as ReadRecord));
  }
  return isCopy ? asCopy(effects) : effects;
};

type Answer = JsonReply & {bytes?: Buffer<ArrayBuffer>; etag: string; effects?: Effects};

/** The tag and the socket take the same bytes, since text outside ASCII is slow to encode. */
const toAnswer = (route: Route, result: unknown): Answer => {
  const {status, body} = toJsonReply(route, result);
  const bytes = Buffer.from(body ?? '');
  return {status, body, bytes, etag: `"${digest(bytes)}"`};
};

const constantAnswers = new Map<Route, Answer>();

const encode = ({route}: Request, result: unknown) => {
  const answer = constantAnswers.get(route) ?? toAnswer(route, result);
  if (route.isConstant) {
    constantAnswers.set(route, answer);
  }
  return answer;
};

/** A JSON reply, with the effects to store before it is returned. An unchanged one has none. */
export const answerRead = async (
  request: Request,
  {etag: knownTag, isCopy}: Conditions,
): Promise<Answer> => {
  const read = await handleRead(request, knownTag);
  const answer = encode(request, read.result);
  // A proxy that compresses replies marks the tag as weak, so it is looked for, not compared.
  if (knownTag?.includes(answer.etag)) {
    return {status: 304, body: null, etag: answer.etag};
  }
  if (knownTag) {
    await read.saveSearch();
  }
  return withFields(answer, {effects: toEffects(request, read, isCopy)});
};

const answerAndLog = async (request: Request, conditions: Conditions) => {
  const {unscopedDb} = request.services;
  if (conditions.etag) {
    const answer = await answerRead(request, conditions);
    await (answer.effects && saveEffects(unscopedDb, answer.effects));
    return answer;
  }
  // This reply cannot be a 304, so its entries go out first, and are stored while it is encoded.
  const read = await handleRead(request);
  const [, answer] = await Promise.all([
    saveEffects(unscopedDb, toEffects(request, read, conditions.isCopy)),
    nextTurn().then(() => encode(request, read.result)),
  ]);
  return answer;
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
  const conditions = {etag: knownTag, isCopy: purpose === 'copy'};
  const {status, bytes = null, etag} = await answerAndLog(request, conditions);
  services.pacer.countReply(services.tenant, bytes?.length ?? 0);
  return jsonResponse({status, body: bytes}, {etag});
};
