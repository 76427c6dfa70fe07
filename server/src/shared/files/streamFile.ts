import {createHash} from 'node:crypto';
import {sql} from 'drizzle-orm';

import {type Params, preparedUnscoped, rawRows} from '../database/statements';
import type {Services} from '../services';
import {askStore, reportDamage} from './fileFaults';
import type {StoredFile} from './storedFiles';
import {externalFiles, fileChunks} from './tables';

type Place = {chunk: Buffer | null; sha256: string | null};

// One statement, so that a file which is being moved is always found in one of the two.
const selectPlace = preparedUnscoped(
  (db, {fileId, start}: Params<{fileId: string; start: number}>) =>
    rawRows<Place>(
      db,
      sql`select
        (select content from ${fileChunks} where file_id = ${fileId} and start = ${start}) as chunk,
        (select sha256 from ${externalFiles} where file_id = ${fileId})`,
    ),
);

/**
 * Reads a file from wherever it is, and follows it if it is moved meanwhile. It takes a connection
 * for each chunk, so that a slow reader ties none up. Never call it in a transaction.
 */
export async function* streamFile(services: Services, file: StoredFile) {
  const {fileId, fileSize} = file;
  const checksum = services.fileStore && createHash('sha256');
  let place: Place | undefined;
  let start = 0;
  while (start < fileSize) {
    if (!place?.sha256) {
      [place] = await selectPlace(services.unscopedDb, {fileId, start});
    }
    const piece = place?.sha256
      ? await askStore(services, store => store.read(file, start))
      : place?.chunk;
    if (!piece) {
      throw reportDamage(services, fileId);
    }
    start += piece.length;
    checksum?.update(piece);
    if (start >= fileSize && place?.sha256 && place.sha256 !== checksum?.digest('hex')) {
      throw reportDamage(services, fileId);
    }
    yield piece;
  }
}
