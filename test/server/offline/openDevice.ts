import {onTestFinished} from 'vitest';

import {openEvents} from '../../support/openEvents';
import {machineForTest} from './writes';

export const openDevice = async (server, person) => {
  const machine = machineForTest(server);
  const tab = await machine.openAs(person);
  const savedUnder = part => [...machine.controls.stored.keys()].filter(key => key.includes(part));
  /** Reads as a screen does that is opened and closed again. */
  const readOnce = async (read, input) => {
    const subscription = tab.store.dispatch(read.initiate(input, {forceRefetch: true}));
    return subscription.finally(subscription.unsubscribe);
  };
  const readOffline = async (read, input) => {
    machine.controls.setOnline(false);
    return (await (await tab.restart()).store.dispatch(read.initiate(input))).data;
  };
  /** The server's events for this member, which reach the device only when passed on. */
  const collectEvents = async () => {
    const stream = await openEvents(server.url, tab.services.session.getToken());
    onTestFinished(stream.close);
    return stream.events;
  };
  return {...machine.controls, machine, collectEvents, tab, savedUnder, readOnce, readOffline};
};
