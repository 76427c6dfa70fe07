import type {ZipWriter} from '@zip.js/zip.js';
import {sql} from 'drizzle-orm';

import {archiveFile} from '../../../../../contract/rules/exportFiles';
import {isItemised} from '../../../../../contract/schemas/auditActions';
import {type AccessScope, createScope} from '../../../shared/access/accessScope';
import type {Database} from '../../../shared/database/connect';
import {readIfSound} from '../../../shared/files/readIfSound';
import type {StoredFile} from '../../../shared/files/storedFiles';
import {toCsv} from '../../../shared/files/toCsv';
import type {Call, TeamCall} from '../../../shared/http/call';
import type {RecordKind} from '../../../shared/records/recordKind';
import type {Services} from '../../../shared/services';
import {saveEffects} from '../../../shared/work/saveEffects';
import {startWork} from '../../../shared/work/startWork';
import {streamDownload} from '../streamDownload';
import {type ArchivedRow, type AuditedFile, listCsvFiles} from './listCsvFiles';
import {addLogos} from './logos';
import {readInBatches} from '../../../shared/database/readInBatches';
import {takeArchiveSlot} from './takeArchiveSlot';

async function* writeCsv(
  {services, actor}: Call,
  snapshot: Database,
  {rows, recordOf}: AuditedFile,
) {
  let isStart = true;
  for await (const batch of readInBatches<ArchivedRow>(snapshot, rows)) {
    // Outside the snapshot, so that the entries outlive a dropped download.
    const {work, effects} = startWork(services, services.unscopedDb, actor);
    for (const row of batch.rows) {
      const record = recordOf?.(row);
      const subject = record?.kind?.auditSubject;
      if (record && isItemised(subject)) {
        work.audit(`${subject}.exportedWithClinic`, {id: record.id, patientId: row.patient_id});
      }
    }
    await saveEffects(services.unscopedDb, effects);
    const columns = batch.fields.map(field => field.name);
    yield Buffer.from(toCsv(batch.rows, {columns, header: isStart, bom: isStart}));
    isStart = false;
  }
}

const selectStoredFiles = (scope: AccessScope, kinds: RecordKind[]) =>
  kinds.flatMap(({table, archive, orderBy}) =>
    archive?.filePath
      ? sql`select ${archive.filePath} as path, file_id as "fileId", file_size as "fileSize"
          from ${table} where ${scope.covers(table)} order by ${orderBy}`
      : [],
  );

type ArchivedFile = StoredFile & {path: string};

/** Adds the CSV files and logos, and lists the stored files that their rows name. */
const addRows = async (call: TeamCall, snapshot: Database, zip: ZipWriter<unknown>) => {
  const scope = createScope(snapshot, call.scope.access);
  for (const file of listCsvFiles(call, scope)) {
    await zip.add(`${file.name}.csv`, ReadableStream.from(writeCsv(call, snapshot, file)));
  }
  await addLogos(scope, zip);
  const files: ArchivedFile[] = [];
  for (const statement of selectStoredFiles(scope, call.services.recordKinds)) {
    for await (const {rows} of readInBatches<ArchivedFile>(snapshot, statement)) {
      files.push(...rows);
    }
  }
  return files;
};

/** A lost file is listed instead, or the clinic could never export again. */
const addFiles = async (services: Services, files: ArchivedFile[], zip: ZipWriter<unknown>) => {
  const missing = [];
  for (const file of files) {
    const pieces = await readIfSound(services, file);
    if (pieces) {
      const readable = ReadableStream.from(pieces);
      await zip.add(file.path, {readable, size: file.fileSize}, {level: 0});
    } else {
      missing.push({file: file.path});
    }
  }
  if (missing.length > 0) {
    const list = Buffer.from(toCsv(missing, {header: true}));
    await zip.add('missing_files.csv', ReadableStream.from([list]));
  }
};

export const exportClinic = async (call: TeamCall) => {
  const {services, actor, now} = call;
  const zipJs = await import('@zip.js/zip.js');
  // Its connection is held for long, so it is not taken from the share that serves the clinic's desk.
  const share = {...services, ...services.shareOf(`archive:${actor.clinicId}`)};
  const freeSlot = await takeArchiveSlot(call);
  call.audit('clinic.exported', {id: actor.clinicId});

  return streamDownload(call, archiveFile(call.today), async sink => {
    const zip = new zipJs.ZipWriter(sink, {useWebWorkers: false, lastModDate: now});
    const options = {isSnapshot: true, isLong: true};
    try {
      const files = await share.inTransaction(snapshot => addRows(call, snapshot, zip), options);
      // Stored files never change, so they need no snapshot, and a slow store holds no connection.
      await addFiles(share, files, zip);
    } finally {
      freeSlot();
    }
    await zip.close();
  });
};
