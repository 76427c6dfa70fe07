import axios from 'axios';

import {enqueue} from '../../src/features/outbox/outboxActions';
import {selectWrites} from '../../src/features/outbox/outboxSlice';
import {createAppStore} from '../../src/app/store/createAppStore';
import {createSingleTab} from '../../src/shared/device/createSingleTab';
import {createListeners} from '../../src/shared/device/subscriptions';
import {createStandInParts} from './createStandInParts';

export const overHttp = axios.getAdapter('fetch');
const never = () => new Promise(() => {});

/** A request as a line such as `GET /queue`, or one line for each read of a batch. */
export const listRequested = ({method, url, params}) =>
  (url === '/batch' ? JSON.parse(params.reads).map(read => read.url.split('?')[0]) : [url]).map(
    path => `${method.toUpperCase()} ${path}`,
  );

/**
 * One computer or phone running the app's real data layer, with no screens. Its tabs share the disk,
 * the locks and the network; `network` decides what becomes of each request.
 */
export const createMachine = server => {
  const {controls, parts} = createStandInParts();
  const locks = createSingleTab();
  const broadcasts = createListeners();
  const tabs = new Set();

  const openTab = async (own = createStandInParts()) => {
    let isAlive = true;
    const deaths = createListeners();
    const death = new Promise(resolve => deaths.subscribe(resolve));
    // A killed process finishes nothing that it had begun, and gives up its locks.
    const whileAlive =
      task =>
      async (...values) => {
        const result = isAlive && (await task(...values));
        return isAlive ? result : never();
      };
    const mortal = methods =>
      Object.fromEntries(Object.entries(methods).map(([name, task]) => [name, whileAlive(task)]));

    const data = createAppStore({
      ...parts,
      serverUrl: server.url,
      isForeground: own.parts.isForeground,
      secureStore: mortal(own.parts.secureStore),
      storage: mortal(parts.storage),
      httpAdapter: whileAlive(async config => {
        machine.requests.push(...listRequested(config));
        if (!parts.isOnline.get()) {
          throw new Error('Network Error');
        }
        return machine.network(config, () => (server.adapter ?? overHttp)(config));
      }),
      tabs: {
        withLock: whileAlive((name, task) =>
          locks.withLock(name, () => Promise.race([whileAlive(task)(), death])),
        ),
        broadcast: message =>
          isAlive && queueMicrotask(() => broadcasts.emit({from: data, message})),
        onBroadcast: listener =>
          broadcasts.subscribe(({from, message}) => from !== data && listener(message)),
      },
    });
    const {store, services} = data;

    const tab = {
      ...data,
      death,
      secrets: own.controls.secrets,
      setForeground: own.controls.setForeground,
      status: () => store.getState().session.status,
      unsent: () => selectWrites(store.getState()).filter(({status}) => status !== 'sent'),
      enqueue: write => store.dispatch(enqueue(write)),
      sendNow: () => services.member?.outbox.sendNow(),
      signIn: async ({email, password}) =>
        services.session.startSession(
          await server.anonymous.post('/auth/login', {email, password}),
        ),
      kill: () => {
        isAlive = false;
        deaths.emit();
        data.stop();
        tabs.delete(tab);
      },
      restart: () => {
        tab.kill();
        return openTab(own);
      },
    };
    tabs.add(tab);
    await data.start();
    return tab;
  };

  const machine = {
    controls,
    requests: [],
    network: (_config, deliver) => deliver(),
    openTab,
    openAs: async person => {
      const tab = await openTab();
      await tab.signIn(person);
      return tab;
    },
    switchOff: () => tabs.forEach(tab => tab.kill()),
  };
  return machine;
};
