import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import {StorageError} from '../device/storage';
import type {SecureStore} from '../device/storage';

const entryFor = (name: string) => ({service: `com.turnwell.app.${name}`});

const fail = (error?: unknown): never => {
  throw new StorageError('damaged', error);
};

export const keychainStore: SecureStore = {
  get: async name => {
    const entry = await getGenericPassword(entryFor(name)).catch(fail);
    return entry ? entry.password : null;
  },
  set: async (name, secret) => {
    const saved = await setGenericPassword(name, secret, {
      ...entryFor(name),
      // Never restored onto another phone, and read without a prompt.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    }).catch(fail);
    if (!saved) {
      fail();
    }
  },
  remove: async name => {
    await resetGenericPassword(entryFor(name)).catch(fail);
  },
};
