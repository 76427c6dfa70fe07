import {v4 as newId} from 'uuid';

import type {FileContent} from '../../shared/device/files';
import {storageFailed} from '../redux/healthSlice';
import {requireMember} from '../redux/services';
import type {AppThunk} from '../redux/storeTypes';
import {defineFileFolder, type SavedFile, toSavedFile} from '../storage/fileFolder';
import {keptForms} from './keptForms';

const {readFile, removeUnusedFiles, saveFile} = defineFileFolder('formFiles/');

/**
 * A file as a form's value. The content is behind a function, or react-hook-form would walk every
 * byte on each change. A form that was restored from disk has lost the function.
 */
export type KeptFile = SavedFile & {key: string; size: number; read?: () => FileContent};

/** Saves in the background, so that the form can be submitted at once. */
export const keepFile =
  (content: FileContent): AppThunk<KeptFile> =>
  (dispatch, _getState, services) => {
    const key = newId();
    saveFile(requireMember(services).vault, key, content).catch(error =>
      dispatch(storageFailed(error)),
    );
    return {...toSavedFile(content), key, size: content.bytes.length, read: () => content};
  };

export const readKeptFile =
  (file: KeptFile): AppThunk<Promise<FileContent>> =>
  async (_dispatch, _getState, services) =>
    file.read?.() ??
    (await readFile(requireMember(services).vault, file.key, file)) ??
    Promise.reject({status: null, code: 'file_not_opened'});

/** Deletes the files that no kept form names. */
export const sweepKeptFiles = (): AppThunk => (dispatch, getState, services) => {
  const {member} = services;
  // While a session opens or closes, the store does not hold this member's forms.
  const isUsed = (key: string) =>
    services.member !== member ||
    getState().session.status !== 'signedIn' ||
    JSON.stringify(keptForms.selectAll(getState())).includes(key);
  if (member) {
    removeUnusedFiles(member.vault, isUsed).catch(error => dispatch(storageFailed(error)));
  }
};
