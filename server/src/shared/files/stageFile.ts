import {hash, randomUUID} from 'node:crypto';
import {millisecondsInHour} from 'date-fns/constants';
import {and, eq, not} from 'drizzle-orm';

import type {Database} from '../database/connect';
import {serverBusy} from '../refusals/Refusal';
import type {Services} from '../services';
import {later} from '../time/later';
import {askStore} from './fileFaults';
import {IS_ORIGINAL_ROW, NEW_PENDING_MARK} from './pendingMark';
import {type StoredFile, storeFile} from './storedFiles';
import {externalFiles, pendingFiles} from './tables';

/** Call it in the transaction that stores the file's owner, so that no owner lacks its file. */
export type ClaimFile = (db: Database) => Promise<StoredFile>;

/** Does the slow part of storing a file, ahead of any transaction. */
export const stageFile = async (services: Services, bytes: Buffer): Promise<ClaimFile> => {
  const {fileStore, unscopedDb, clock} = services;
  if (!fileStore) {
    return db => storeFile(db, bytes);
  }
  const fileId = randomUUID();
  const file = {fileId, fileSize: bytes.length};
  const external = {...file, sha256: hash('sha256', bytes)};
  await unscopedDb
    .insert(pendingFiles)
    .values({fileId, mark: NEW_PENDING_MARK, expiresAt: later(clock(), millisecondsInHour)});
  await askStore(services, store => store.put(external, bytes));

  return async db => {
    const [claimed] = await db
      .delete(pendingFiles)
      .where(and(eq(pendingFiles.fileId, fileId), not(pendingFiles.isOrphan), IS_ORIGINAL_ROW))
      .returning();
    if (!claimed) {
      throw serverBusy();
    }
    await db.insert(externalFiles).values(external);
    return file;
  };
};
