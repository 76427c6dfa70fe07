import {randomUUID} from 'node:crypto';
import {and, eq} from 'drizzle-orm';

import type {Database} from '../database/connect';
import {type Params, preparedUnscoped} from '../database/statements';
import {fileChunks} from './tables';

// The driver copies what it sends and reads bytes back as hex, so a whole file is never one value.
const CHUNK_BYTES = 256 * 1024;

export type StoredFile = {fileId: string; fileSize: number};

type ChunkKey = {fileId: string; start: number};

const insertChunk = preparedUnscoped(
  (db, {fileId, start, content}: Params<ChunkKey & {content: Buffer}>) =>
    db.insert(fileChunks).values({fileId, start, content}),
);

const selectChunk = preparedUnscoped((db, {fileId, start}: Params<ChunkKey>) =>
  db
    .select({content: fileChunks.content})
    .from(fileChunks)
    .where(and(eq(fileChunks.fileId, fileId), eq(fileChunks.start, start))),
);

/** Call it in the transaction that stores the file's owner, so that neither exists alone. */
export const storeFile = async (db: Database, bytes: Buffer): Promise<StoredFile> => {
  const fileId = randomUUID();
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    await insertChunk(db, {fileId, start, content: bytes.subarray(start, start + CHUNK_BYTES)});
  }
  return {fileId, fileSize: bytes.length};
};

/** Takes a connection for each chunk, so that a slow reader ties none up. */
export async function* streamFile(db: Database, {fileId, fileSize}: StoredFile) {
  let start = 0;
  while (start < fileSize) {
    const [chunk] = await selectChunk(db, {fileId, start});
    if (!chunk) {
      throw new Error(`File ${fileId} has no chunk at byte ${start}`);
    }
    start += chunk.content.length;
    yield chunk.content;
  }
}
