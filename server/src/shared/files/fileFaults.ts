import {serverBusy} from '../refusals/Refusal';
import type {Services} from '../services';
import type {FileStore} from './fileStore';

/** One file is missing or altered, though its store is well. */
export class FileDamaged extends Error {}

export const reportDamage = ({logger}: Services, fileId: string) => {
  logger.error({fileId}, 'file damaged');
  return new FileDamaged(`File ${fileId} is missing or altered`);
};

/** Refuses with 503 if the store is sick. It may wait for seconds, so never call it in a transaction. */
export const askStore = async <Result>(
  {fileStore, logger}: Services,
  ask: (store: FileStore) => Promise<Result>,
) => {
  try {
    if (!fileStore) {
      throw Object.assign(new Error('This server has no file store'), {code: 'NOT_SET'});
    }
    return await ask(fileStore);
  } catch (error) {
    logger.error({error}, 'file store failed');
    throw serverBusy();
  }
};
