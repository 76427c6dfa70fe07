import {randomUUID} from 'node:crypto';
import {expect, onTestFinished} from 'vitest';

import {toMember, toWaitingRoom} from '../../../server/src/shared/events/audiences';
import {runWork} from '../../../server/src/shared/work/startWork';
import {noticesApi} from '../../../src/features/api/notices/noticesApi';
import {createStreamPushChannel} from '../../../src/features/push/createStreamPushChannel';
import {listRequested} from '../../support/createMachine';
import {openEvents} from '../../support/openEvents';
import {machineForTest} from './writes';

/** Together longer than the app ever waits between one refetch and the next. */
const QUIET_TURNS = 5;
const TURN_MS = 80;

/**
 * Counts what a clinic's devices ask of the server. Events are passed on only once all of a write's
 * have arrived, so that the count does not depend on the machine's speed.
 */
export const countRequests = (server, clinic) => {
  const streams = [];
  const audiences = [toWaitingRoom(clinic.id)];
  const requests = [];
  let busyCount = 0;

  const listen = async (token, path, onEvents) => {
    const stream = await openEvents(server.url, token, path);
    onTestFinished(stream.close);
    streams.push({...stream, onEvents});
  };

  const passEventsOn = async () => {
    const last = randomUUID();
    await runWork(server.services, async work => work.emit('clinic.changed', last, ...audiences));
    await expect
      .poll(() => streams.every(({events}) => events.some(({id}) => id === last)), {interval: 5})
      .toBe(true);
    streams.forEach(({events, onEvents}) =>
      onEvents(events.splice(0).filter(({id}) => id !== last)),
    );
  };

  /** The app's real data layer. `show` reads as a screen does, until its result is called. */
  const openApp = async (screen, person) => {
    const machine = machineForTest(server);
    audiences.push(toMember(person.id));
    machine.network = async (config, deliver) => {
      requests.push({screen, lines: listRequested(config)});
      busyCount++;
      const reply = await deliver();
      if (config.method !== 'get') {
        await passEventsOn();
      }
      busyCount--;
      return reply;
    };
    const tab = await machine.openAs(person);
    const token = tab.services.session.getToken();
    await expect.poll(() => machine.controls.streams.size).toBe(1);
    const [{path}] = machine.controls.streams;
    await listen(token, path, events => {
      machine.controls.streams.forEach(stream => stream.onHeartbeat());
      events.forEach(event => machine.controls.sendEvent(event.type, event));
    });
    await createStreamPushChannel(tab.services).register(token);

    const show = (...reads) => {
      const subscriptions = reads.map(read => tab.store.dispatch(read));
      return () => subscriptions.forEach(each => each.unsubscribe());
    };
    const send = async (...writes) => {
      await tab.services.member.outbox.enqueue(...writes);
      await expect.poll(tab.unsent, {interval: 5}).toEqual([]);
      return writes[0].input;
    };
    show(noticesApi.endpoints.notices.initiate());
    return {...tab, machine, show, send};
  };

  /** A display or a token link, which fetches its one page when it hears of a change. */
  const openLink = (screen, page) =>
    listen(null, `${page}/events`, events => {
      if (events.length > 0) {
        requests.push({screen, lines: [`GET ${page}`]});
      }
    });

  /** Resolves with the requests made since the last call, once every device has gone quiet. */
  const settle = async () => {
    let [seenCount, quietTurns] = [0, 0];
    const takeTurn = () => {
      quietTurns = busyCount === 0 && seenCount === requests.length ? quietTurns + 1 : 0;
      seenCount = requests.length;
      return quietTurns;
    };
    await expect.poll(takeTurn, {interval: TURN_MS}).toBeGreaterThan(QUIET_TURNS);
    return requests.splice(0);
  };

  return {openApp, openLink, passEventsOn, settle};
};
