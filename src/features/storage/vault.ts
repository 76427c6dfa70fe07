import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {hexToBytes, managedNonce} from '@noble/ciphers/utils.js';
import {fromByteArray, toByteArray} from 'base64-js';

import type {Device} from '../../shared/device/device';
import {rootOf} from './memberFolders';

/** Leads every stored value. A release that changes the format must still open the older ones. */
const FORMAT_VERSION = '1:';

/** What `read` gives for a value that is there but cannot be opened. */
export const DAMAGED = Symbol('damaged');

/** One member's part of the device's storage, encrypted with their key. */
export const openVault = (
  {storage, decodeUtf8}: Pick<Device, 'storage' | 'decodeUtf8'>,
  memberId: string,
  dataKey: string,
) => {
  const key = hexToBytes(dataKey);
  const root = rootOf(memberId);
  const encoder = new TextEncoder();
  const toKeys = (names: readonly string[]) => names.map(name => root + name);

  // The name is authenticated too, so a value moved under another name does not open.
  const cipherFor = (name: string) =>
    managedNonce(xchacha20poly1305)(key, encoder.encode(root + name));

  const encrypt = (name: string, value: unknown) =>
    FORMAT_VERSION + fromByteArray(cipherFor(name).encrypt(encoder.encode(JSON.stringify(value))));

  const decrypt = <Value>(name: string, encrypted: string): Value | typeof DAMAGED => {
    try {
      const bytes = toByteArray(encrypted.slice(FORMAT_VERSION.length));
      return JSON.parse(decodeUtf8(cipherFor(name).decrypt(bytes)));
    } catch {
      return DAMAGED;
    }
  };

  const list = async (prefix: string) =>
    (await storage.keys(root + prefix)).map(stored => stored.slice(root.length));

  const remove = (names: readonly string[]) => storage.removeMany(toKeys(names));

  return {
    memberId,
    list,
    remove,
    removeAll: async (prefix: string) => remove(await list(prefix)),
    read: async <Value>(names: readonly string[]) => {
      const stored = await storage.getMany(toKeys(names));
      return names.map((name, index) => {
        const encrypted = stored[index];
        return typeof encrypted === 'string' ? decrypt<Value>(name, encrypted) : undefined;
      });
    },
    write: (values: Record<string, unknown>) =>
      storage.setMany(
        Object.fromEntries(
          Object.entries(values).map(([name, value]) => [root + name, encrypt(name, value)]),
        ),
      ),
  };
};

export type Vault = ReturnType<typeof openVault>;
