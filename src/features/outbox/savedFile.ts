import {concatBytes} from '@noble/ciphers/utils.js';
import {fromByteArray, toByteArray} from 'base64-js';

import type {FileContent} from '../../shared/device/files';
import type {Vault} from '../storage/vault';
import type {QueuedWrite} from './write';

const PREFIX = 'files/';
const CHUNK_BYTES = 256 * 1024;

type SavedFile = NonNullable<QueuedWrite['file']>;

const prefixOf = (key: string) => `${PREFIX}${key}/`;

export const removeFile = (vault: Vault, key: string) => vault.removeAll(prefixOf(key));

export const removeOtherFiles = async (vault: Vault, writes: readonly QueuedWrite[]) => {
  const strays = (await vault.list(PREFIX)).filter(
    name => !writes.some(({key}) => name.startsWith(prefixOf(key))),
  );
  if (strays.length > 0) {
    await vault.remove(strays);
  }
};

export const saveFile = async (vault: Vault, key: string, file: FileContent) => {
  const {name, mimeType, bytes} = file;
  const chunkCount = Math.ceil(bytes.length / CHUNK_BYTES);
  for (let index = 0; index < chunkCount; index++) {
    const chunk = bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
    await vault.write({[prefixOf(key) + index]: fromByteArray(chunk)});
  }
  return {name, mimeType, chunkCount} satisfies SavedFile;
};

/** Resolves with nothing if any part is missing or damaged. */
export const readFile = async (vault: Vault, key: string, file: SavedFile) => {
  const {name, mimeType, chunkCount} = file;
  const chunks = [];
  for (let index = 0; index < chunkCount; index++) {
    const [chunk] = await vault.read<string>([prefixOf(key) + index]);
    if (typeof chunk !== 'string') {
      return undefined;
    }
    chunks.push(toByteArray(chunk));
  }
  return {name, mimeType, bytes: concatBytes(...chunks)} satisfies FileContent;
};
