import {defineFileFolder} from '../storage/fileFolder';

/** A queued write's file is saved under the write's key. */
export const {readFile, removeFile, removeUnusedFiles, saveFile} = defineFileFolder('files/');
