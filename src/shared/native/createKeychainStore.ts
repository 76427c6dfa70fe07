import {Mutex} from 'async-mutex';
import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import {StorageError} from '../device/storage';
import type {SecureStore, Storage} from '../device/storage';

const PREFIX = 'com.turnwell.app.';

const entryFor = (name: string) => ({service: PREFIX + name});

/** iOS keeps the keychain of a deleted app, and a new install would start signed in. */
const forgetEarlierInstall = async (storage: Storage) => {
  if ((await storage.keys('')).length === 0) {
    for (const service of await getAllGenericPasswordServices()) {
      if (service.startsWith(PREFIX)) {
        await resetGenericPassword({service});
      }
    }
    await storage.setMany({installed: 'yes'});
  }
};

export const createKeychainStore = (storage: Storage): SecureStore => {
  // Android saves in the background but removes at once, so a save could outlive the sign-out after it.
  const mutex = new Mutex();
  const inTurn = <Result>(task: () => Promise<Result>) =>
    mutex.runExclusive(task).catch(error => {
      throw new StorageError('damaged', error);
    });
  // A store that fails here is reported when it is next used.
  inTurn(() => forgetEarlierInstall(storage)).catch(() => {});

  return {
    get: name =>
      inTurn(async () => {
        const entry = await getGenericPassword(entryFor(name));
        return entry ? entry.password : null;
      }),
    set: (name, secret) =>
      inTurn(async () => {
        const saved = await setGenericPassword(name, secret, {
          ...entryFor(name),
          // Never restored onto another phone, and read without a prompt.
          accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
          storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        });
        if (!saved) {
          throw new Error('The keychain refused the secret');
        }
      }),
    remove: name =>
      inTurn(async () => {
        await resetGenericPassword(entryFor(name));
      }),
  };
};
