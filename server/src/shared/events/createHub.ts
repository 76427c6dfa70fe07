import type {ServerResponse} from 'node:http';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {RESPONSE_ALREADY_SENT} from '@hono/node-server/utils/response';

import {HEARTBEAT_EVENT, HEARTBEAT_MS} from '../../../../contract/schemas/events';
import {findLiveSessionIds} from '../access/liveSessions';
import type {Database} from '../database/connect';
import {createFairShare} from '../fairness/fairShare';
import type {Pacer} from '../fairness/pacer';
import type {Tenant} from '../fairness/tenant';
import {serverBusy} from '../refusals/Refusal';
import type {Audience} from './audiences';
import {type Broadcast, listen} from './listen';
import {mergeRepeats} from './mergeRepeats';

const MAX_STREAMS = 20_000;
const MAX_STREAMS_PER_TENANT = 2000;
const MAX_STREAMS_PER_OWNER = 10;
const WRITES_AT_ONCE = 50;
const MAX_UNREAD_BYTES = 64 * 1024;

type Subscription = {
  tenant: Tenant;
  /** The session or link that opened the stream; closing this audience ends it. */
  owner: Audience;
  audiences: Audience[];
  sessionId?: string;
  endsAt?: Date;
  /**
   * Follows this doctor's queue alone, so that the others' moves cause no refetch. An event sent to
   * the owner means that its patient has changed queue, and lifts this.
   */
  doctorId?: string;
  /** Gets `next.concerns` and `patient.queued`, which name patients. */
  hearsConcerns?: boolean;
};

type Stream = Subscription & {response: ServerResponse; freeSlot: () => void};

const frame = (type: string, data: object) => `event: ${type}\ndata: ${JSON.stringify(data)}\n\n`;
const HEARTBEAT = frame(HEARTBEAT_EVENT, {});

/** Passes committed events on to the open streams of this server. */
export const createHub = async (
  databaseUrl: string,
  db: Database,
  clock: () => Date,
  pacer: Pacer,
) => {
  const streams = new Set<Stream>();
  const byAudience = new Map<Audience, Set<Stream>>();
  const slots = createFairShare({capacity: MAX_STREAMS, limitOf: () => MAX_STREAMS_PER_TENANT});

  const close = (stream: Stream) => {
    stream.freeSlot();
    streams.delete(stream);
    for (const audience of [stream.owner, ...stream.audiences]) {
      const listeners = byAudience.get(audience);
      if (listeners?.delete(stream) && listeners.size === 0) {
        byAudience.delete(audience);
      }
    }
    stream.response.end();
  };

  const send = ({response}: Stream, text: string) =>
    response.writableLength > MAX_UNREAD_BYTES ? response.destroy() : response.write(text);

  // Ten thousand writes in one go would delay every request for almost half a second.
  const sendToAll = async (recipients: Iterable<Stream>, textFor: (stream: Stream) => string) => {
    let sent = 0;
    for (const stream of recipients) {
      if (streams.has(stream)) {
        send(stream, textFor(stream));
      }
      if (++sent % WRITES_AT_ONCE === 0) {
        await nextTurn();
      }
    }
  };

  const onBroadcast = (broadcast: Broadcast) => {
    const recipients = new Set(
      broadcast.to.flatMap(audience => [...(byAudience.get(audience) ?? [])]),
    );
    if (broadcast.type === 'close') {
      recipients.forEach(close);
      return;
    }
    const {type, id, concerns, except} = broadcast;
    const isFor = ({owner, doctorId, hearsConcerns}: Stream) =>
      owner !== except &&
      (type !== 'patient.queued' || hearsConcerns) &&
      (type !== 'waitlist.changed' || !doctorId || doctorId === id);
    for (const stream of recipients) {
      if (stream.doctorId && broadcast.to.includes(stream.owner)) {
        stream.doctorId = undefined;
      }
    }
    const event = frame(type, {id});
    // In one write, so that nothing comes between the two.
    const pair = concerns ? frame('next.concerns', {id: concerns}) + event : event;
    const textFor = (stream: Stream) => (stream.hearsConcerns ? pair : event);
    pacer.fanOut([...recipients].filter(isFor), slice => sendToAll(slice, textFor));
  };

  // NOTIFY has no replay, so after a gap every client must reconnect, which makes it refetch.
  const closeAll = () => streams.forEach(close);
  const listener = await listen(databaseUrl, {
    onBroadcast: mergeRepeats(onBroadcast),
    onLost: closeAll,
  });

  const closeExpired = async () => {
    const now = clock();
    const checked = [...streams];
    const live = await findLiveSessionIds(
      db,
      now,
      checked.flatMap(stream => stream.sessionId ?? []),
    );
    checked
      .filter(
        ({sessionId, endsAt}) => (sessionId && !live.has(sessionId)) || (endsAt && endsAt <= now),
      )
      .forEach(close);
  };

  const heartbeat = setInterval(() => {
    void sendToAll(streams, () => HEARTBEAT);
    void listener.probe();
    closeExpired().catch(closeAll);
  }, HEARTBEAT_MS);

  // Writing to Node's own response is several times faster than going through web streams.
  const subscribe = (response: ServerResponse, subscription: Subscription): Response => {
    if (!listener.isListening() || response.destroyed) {
      throw serverBusy();
    }
    const [oldest, ...others] = byAudience.get(subscription.owner) ?? [];
    if (oldest && others.length + 1 >= MAX_STREAMS_PER_OWNER) {
      close(oldest);
    }
    const freeSlot = slots.tryTake(subscription);
    if (!freeSlot) {
      throw serverBusy();
    }
    const stream = {...subscription, response, freeSlot};
    streams.add(stream);
    for (const audience of [stream.owner, ...stream.audiences]) {
      byAudience.set(audience, (byAudience.get(audience) ?? new Set()).add(stream));
    }
    response.once('close', () => close(stream));
    response.writeHead(200, {'content-type': 'text/event-stream', 'x-accel-buffering': 'no'});
    send(stream, HEARTBEAT);
    return RESPONSE_ALREADY_SENT;
  };

  const stop = async () => {
    clearInterval(heartbeat);
    await listener.stop();
    closeAll();
  };

  return {subscribe, closeExpired, isListening: listener.isListening, stop};
};
