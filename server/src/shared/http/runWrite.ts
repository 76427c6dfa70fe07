import {KEY_LIFETIME_MS} from '../../../../contract/rules/keyLifetime';
import {IDLE_LIMIT_MS, timesOutWhenIdle} from '../../../../contract/rules/sessionLimits';
import type {Caller} from '../access/actor';
import type {Database} from '../database/connect';
import {databaseErrorOf, DEADLOCK} from '../database/errors';
import {findFirstReply, readKeyedRequest} from '../idempotency/replay';
import {toRefusal} from '../refusals/toRefusal';
import {later} from '../time/later';
import {readDoneAt} from '../time/readDoneAt';
import {toStatement} from '../work/saveEffects';
import {jsonResponse, toJsonReply} from './replies';
import {type Request, runBefore, startCall} from './startCall';

const WORTH_EXTENDING_MS = 1000;

const extensionsFor = (actor: Caller | null, now: Date) =>
  actor &&
  timesOutWhenIdle(actor.role) &&
  actor.expiresAt < later(now, IDLE_LIMIT_MS - WORTH_EXTENDING_MS)
    ? [{sessionId: actor.sessionId, expiresAt: later(now, IDLE_LIMIT_MS)}]
    : [];

/** A write, its audit entries, idempotency key, events and jobs commit together. */
export const runWrite = async (request: Request) => {
  const {route, http, services, actor, input} = request;
  const keyed = actor?.role && !route.hasSecret ? readKeyedRequest(http, actor, input) : null;
  const doneAt = keyed ? readDoneAt(http, services.clock()) : undefined;
  // Neither the handler nor a stored reply is reached without this, so it confirms the caller too.
  const findReplay = async (db = services.unscopedDb) => {
    const confirmed = services.confirmCaller(db);
    const [replay] = await Promise.all([keyed ? findFirstReply(db, keyed) : undefined, confirmed]);
    return replay;
  };

  const handle = async (db: Database, before: unknown) => {
    const {call, effects} = startCall(request, db, doneAt);
    const result = await route.handle(call, {...input, before});
    const reply = toJsonReply(route, result);
    // A returned refusal commits, unless its cause is a copy of this write that got in first.
    if (reply.status >= 400 && (await findReplay(db))) {
      throw result;
    }
    const stored = keyed &&
      reply.status < 400 && {
        status: reply.status,
        memberId: keyed.actor.memberId,
        key: keyed.key,
        requestHash: keyed.requestHash,
        clinicId: keyed.actor.clinicId ?? effects.audits[0]?.clinicId,
        expiresAt: later(call.now, KEY_LIFETIME_MS),
      };
    // The app reports input late, with its time, and that must not lengthen the idle limit.
    const activeAt = route.path === '/auth/activity' && readDoneAt(http, call.now);
    const extensions = extensionsFor(actor, activeAt ? new Date(activeAt) : call.now);
    const extras = {replies: stored ? [stored] : [], replyBody: reply.body, extensions};
    return {reply, effects: toStatement(Object.assign(effects, extras))};
  };

  const commit = async (before: unknown) => {
    const {reply} = await services.inTransaction(
      async (db, replay) => (replay ? {reply: replay, effects: undefined} : handle(db, before)),
      {
        memberId: actor?.memberId,
        doneAt,
        readFirst: findReplay,
        lastStatement: ({effects}) => effects,
      },
    );
    return reply;
  };

  const write = async () => {
    const before = await runBefore(request);
    return commit(before).catch(error =>
      databaseErrorOf(error)?.code === DEADLOCK ? commit(before) : Promise.reject(error),
    );
  };

  // Of two copies in flight at once, the loser fails on the winner's rows and takes its answer.
  const recover = async (error: unknown) =>
    (toRefusal(error)?.status !== 503 && (await findReplay())) || Promise.reject(error);

  // A replay must not repeat the step that runs ahead of the transaction.
  const replay = route.before && (await findReplay());
  return jsonResponse(replay ?? (await write().catch(recover)));
};
