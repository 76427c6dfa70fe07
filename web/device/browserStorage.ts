import {openDB} from 'idb';
import type {IDBPDatabase, IDBPObjectStore} from 'idb';

import {StorageError} from '../../src/shared/device/storage';
import type {SecureStore, Storage} from '../../src/shared/device/storage';
import {createSignal} from '../../src/shared/device/subscriptions';

const DATABASE = 'turnwell';
const STORE = 'entries';

type WritableStore = IDBPObjectStore<unknown, [typeof STORE], typeof STORE, 'readwrite'>;

const guard = async <Result>(task: () => Result | Promise<Result>) => {
  try {
    return await task();
  } catch (error) {
    const isFull = error instanceof DOMException && error.name === 'QuotaExceededError';
    throw new StorageError(isFull ? 'full' : 'damaged', error);
  }
};

const isEvictable = createSignal(false);

const notePersistence = async (answer?: Promise<boolean>) =>
  isEvictable.set(!(await answer?.catch(() => false)));

export const createBrowserStorage = (): Storage => {
  let connection: Promise<IDBPDatabase> | undefined;
  void notePersistence(navigator.storage?.persisted());

  const forgetConnection = () => {
    connection = undefined;
  };

  const withDatabase = <Result>(task: (database: IDBPDatabase) => Promise<Result>) =>
    guard(() => {
      if (!connection) {
        connection = openDB(DATABASE, 1, {
          upgrade: database => database.createObjectStore(STORE),
          terminated: forgetConnection,
        });
        connection.catch(forgetConnection);
      }
      return connection.then(task);
    });

  const write = (change: (store: WritableStore) => Promise<unknown>[]) =>
    withDatabase(async database => {
      // By default a browser reports success before the data has reached the disk.
      const transaction = database.transaction(STORE, 'readwrite', {durability: 'strict'});
      await Promise.all([...change(transaction.store), transaction.done]);
    });

  return {
    isEvictable,
    keys: prefix =>
      withDatabase(async database => {
        const keys = await database.getAllKeys(STORE, IDBKeyRange.bound(prefix, `${prefix}\uffff`));
        return keys.map(String);
      }),
    getMany: keys =>
      withDatabase(database => {
        const {store} = database.transaction(STORE);
        return Promise.all(keys.map(async key => (await store.get(key)) ?? null));
      }),
    setMany: entries =>
      write(store => Object.entries(entries).map(([key, value]) => store.put(value, key))),
    removeMany: keys => write(store => keys.map(key => store.delete(key))),
  };
};

const secretKey = (name: string) => `turnwell.${name}`;

export const browserSecureStore: SecureStore = {
  get: name =>
    guard(() => sessionStorage.getItem(secretKey(name)) ?? localStorage.getItem(secretKey(name))),
  set: (name, secret, lifetime) =>
    guard(() => {
      const isForTab = lifetime === 'tab';
      (isForTab ? sessionStorage : localStorage).setItem(secretKey(name), secret);
      (isForTab ? localStorage : sessionStorage).removeItem(secretKey(name));
      if (isForTab) {
        // Clinical work may wait here unsent, so ask the browser not to evict it for space.
        void notePersistence(navigator.storage?.persist());
      }
    }),
  remove: name =>
    guard(() => {
      sessionStorage.removeItem(secretKey(name));
      localStorage.removeItem(secretKey(name));
    }),
};
