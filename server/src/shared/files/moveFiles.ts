import {hash} from 'node:crypto';
import {buffer} from 'node:stream/consumers';
import {eq, gt, sql} from 'drizzle-orm';
import {NIL} from 'uuid';

import type {Database} from '../database/connect';
import type {Services} from '../services';
import {askStore, FileDamaged, reportDamage} from './fileFaults';
import {type StoredFile, storeFile} from './storedFiles';
import {streamFile} from './streamFile';
import {externalFiles, fileChunks} from './tables';

const FILES_AT_ONCE = 8;
const FILES_PER_LOG_LINE = 1000;

type Direction = {
  listAfter: (db: Database, fileId: string) => Promise<StoredFile[]>;
  move: (services: Services, file: StoredFile, bytes: Buffer) => Promise<void>;
};

const toStore: Direction = {
  listAfter: (db, fileId) =>
    db
      .select({fileId: fileChunks.fileId, fileSize: sql<number>`max(start + length(content))`})
      .from(fileChunks)
      .where(gt(fileChunks.fileId, fileId))
      .groupBy(fileChunks.fileId)
      .orderBy(fileChunks.fileId)
      .limit(FILES_AT_ONCE),
  move: async (services, file, bytes) => {
    const external = {...file, sha256: hash('sha256', bytes)};
    await askStore(services, store => store.put(external, bytes));
    for (let start = 0; start < bytes.length;) {
      const piece = await askStore(services, store => store.read(file, start));
      if (!piece?.equals(bytes.subarray(start, start + piece.length))) {
        throw reportDamage(services, file.fileId);
      }
      start += piece.length;
    }
    await services.inTransaction(async db => {
      // Only the run that adds the row may delete chunks: another may be bringing the file back.
      const {rowCount} = await db.insert(externalFiles).values(external).onConflictDoNothing();
      if (rowCount) {
        await db.delete(fileChunks).where(eq(fileChunks.fileId, file.fileId));
      }
    });
  },
};

const toPostgres: Direction = {
  listAfter: (db, fileId) =>
    db
      .select()
      .from(externalFiles)
      .where(gt(externalFiles.fileId, fileId))
      .orderBy(externalFiles.fileId)
      .limit(FILES_AT_ONCE),
  // The store keeps its copy, since earlier backups point at it.
  move: (services, {fileId}, bytes) =>
    services.inTransaction(async db => {
      const {rowCount} = await db.delete(externalFiles).where(eq(externalFiles.fileId, fileId));
      if (rowCount) {
        await storeFile(db, bytes, fileId);
      }
    }),
};

/**
 * A file changes place in one transaction, once its copy has been checked. So a run may be killed,
 * repeated or run beside another. A damaged file is logged and left; any other fault ends the run.
 */
export const moveFiles = async (services: Services, to: 'store' | 'postgres') => {
  const {listAfter, move} = to === 'store' ? toStore : toPostgres;
  const totals = {moved: 0, bytes: 0, damaged: 0};

  const moveOne = async (file: StoredFile) => {
    await move(services, file, await buffer(streamFile(services, file)));
    totals.bytes += file.fileSize;
    if (++totals.moved % FILES_PER_LOG_LINE === 0) {
      services.logger.info(totals, 'moving files');
    }
  };

  let lastId: string | undefined = NIL;
  while (lastId) {
    const files: StoredFile[] = await listAfter(services.unscopedDb, lastId);
    const results = await Promise.allSettled(files.map(moveOne));
    for (const {reason} of results.filter(result => result.status === 'rejected')) {
      if (!(reason instanceof FileDamaged)) {
        throw reason;
      }
      totals.damaged++;
    }
    lastId = files.at(-1)?.fileId;
  }
  return totals;
};
