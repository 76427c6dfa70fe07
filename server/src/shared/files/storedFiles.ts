import {randomUUID} from 'node:crypto';

import type {Database} from '../database/connect';
import {type Params, preparedUnscoped} from '../database/statements';
import {fileChunks} from './tables';

// The driver copies what it sends and reads bytes back as hex, so a whole file is never one value.
const CHUNK_BYTES = 256 * 1024;

export type StoredFile = {fileId: string; fileSize: number};

const insertChunk = preparedUnscoped(
  (db, {fileId, start, content}: Params<typeof fileChunks.$inferInsert>) =>
    db.insert(fileChunks).values({fileId, start, content}),
);

/** Keeps a file in PostgreSQL. An upload goes through `stageFile`, which chooses the place. */
export const storeFile = async (
  db: Database,
  bytes: Buffer,
  fileId: string = randomUUID(),
): Promise<StoredFile> => {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    await insertChunk(db, {fileId, start, content: bytes.subarray(start, start + CHUNK_BYTES)});
  }
  return {fileId, fileSize: bytes.length};
};
