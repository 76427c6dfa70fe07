import {concatBytes} from '@noble/ciphers/utils.js';
import {fromByteArray, toByteArray} from 'base64-js';

import type {FileContent} from '../../shared/device/files';
import type {Vault} from './vault';

const CHUNK_BYTES = 256 * 1024;

export type SavedFile = {name: string; mimeType: string; chunkCount: number};

export const toSavedFile = ({name, mimeType, bytes}: FileContent): SavedFile => ({
  name,
  mimeType,
  chunkCount: Math.ceil(bytes.length / CHUNK_BYTES),
});

/** Files in a vault, in chunks so that encrypting one does not freeze the screen. */
export const defineFileFolder = (folder: string) => {
  const prefixOf = (key: string) => `${folder}${key}/`;

  return {
    removeFile: (vault: Vault, key: string) => vault.removeAll(prefixOf(key)),

    removeUnusedFiles: async (vault: Vault, isUsed: (key: string) => boolean) => {
      const unused = (await vault.list(folder)).filter(
        name => !isUsed(name.slice(folder.length, name.lastIndexOf('/'))),
      );
      if (unused.length > 0) {
        await vault.remove(unused);
      }
    },

    saveFile: async (vault: Vault, key: string, file: FileContent) => {
      const saved = toSavedFile(file);
      for (let index = 0; index < saved.chunkCount; index++) {
        const chunk = file.bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
        await vault.write({[prefixOf(key) + index]: fromByteArray(chunk)});
      }
      return saved;
    },

    /** Resolves with nothing if any part is missing or damaged. */
    readFile: async (vault: Vault, key: string, {name, mimeType, chunkCount}: SavedFile) => {
      const chunks = [];
      for (let index = 0; index < chunkCount; index++) {
        const [chunk] = await vault.read<string>([prefixOf(key) + index]);
        if (typeof chunk !== 'string') {
          return undefined;
        }
        chunks.push(toByteArray(chunk));
      }
      return {name, mimeType, bytes: concatBytes(...chunks)} satisfies FileContent;
    },
  };
};
