import type {Services} from '../services';
import {FileDamaged} from './fileFaults';
import type {StoredFile} from './storedFiles';
import {streamFile} from './streamFile';

/** A file's pieces, or null if it is lost or altered, which no retry would mend. A sick store still throws. */
export const readIfSound = async (services: Services, file: StoredFile) => {
  const pieces: Buffer[] = [];
  try {
    for await (const piece of streamFile(services, file)) {
      pieces.push(piece);
    }
    return pieces;
  } catch (error) {
    if (error instanceof FileDamaged) {
      return null;
    }
    throw error;
  }
};
