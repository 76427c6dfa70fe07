import type {Tabs} from '../../src/shared/device/device';
import {createListeners} from '../../src/shared/device/subscriptions';

export const createBrowserTabs = (): Tabs => {
  const channel = new BroadcastChannel('turnwell');
  const messages = createListeners<unknown>();
  channel.addEventListener('message', event => messages.emit(event.data));

  return {
    withLock: async (name, task) => navigator.locks.request(name, task),
    broadcast: message => channel.postMessage(message),
    onBroadcast: messages.subscribe,
  };
};
