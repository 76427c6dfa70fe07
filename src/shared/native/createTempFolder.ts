import {fromByteArray} from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import {v4 as newId} from 'uuid';

import type {FileContent} from '../device/files';

/** A file's name may take 255 bytes, and a Devanagari letter takes three. */
const MAX_NAME_LENGTH = 60;
/** Android's image picker leaves a second copy of a photo in the cache, under this name. */
const PICKER_COPY = 'rn_image_picker_lib_temp_';

export type TempFolder = ReturnType<typeof createTempFolder>;

export const toFileUri = (path: string) => `file://${encodeURI(path)}`;

const toSafeName = (name: string) =>
  [...name.replace(/[\s/\\:*?"<>|#%]+/g, '-')].slice(-MAX_NAME_LENGTH).join('');

/** Holds picked and shared files. They are not encrypted, so it is emptied at each start and sign-out. */
export const createTempFolder = () => {
  const {fs} = BlobUtil;
  const root = `${fs.dirs.CacheDir}/scratch`;
  // A file that cannot be deleted now is deleted at the next start.
  const remove = (path: string) => fs.unlink(path).catch(() => {});

  const removePickerCopies = async () => {
    const names = await fs.ls(fs.dirs.CacheDir).catch(() => []);
    const copies = names.filter(name => name.startsWith(PICKER_COPY));
    await Promise.all(copies.map(name => remove(`${fs.dirs.CacheDir}/${name}`)));
  };
  const removeAll = () => remove(root).then(removePickerCopies);
  let emptied = removeAll();

  const reserve = async (name: string) => {
    await emptied;
    const folder = `${root}/${newId()}`;
    await fs.mkdir(folder);
    return `${folder}/${toSafeName(name)}`;
  };

  return {
    reserve,
    remove,
    removePickerCopies,
    empty: () => (emptied = removeAll()),
    write: async ({name, bytes}: FileContent) => {
      const path = await reserve(name);
      await fs.writeFile(path, fromByteArray(bytes), 'base64');
      return path;
    },
    moveIn: async (fileUri: string, name: string) => {
      const path = await reserve(name);
      await fs.mv(decodeURIComponent(fileUri.replace(/^file:\/+/, '/')), path);
      return path;
    },
  };
};
