import type {ZipWriter} from '@zip.js/zip.js';
import {millisecondsInHour} from 'date-fns/constants';

import type {TeamRole} from '../../../shared/access/actor';
import {rateLimit} from '../../../shared/access/rateLimit';
import type {Database} from '../../../shared/database/connect';
import {type StoredFile, streamFile} from '../../../shared/files/storedFiles';
import {toCsv} from '../../../shared/files/toCsv';
import type {Call} from '../../../shared/http/call';
import {Refusal} from '../../../shared/refusals/Refusal';
import {saveEffects} from '../../../shared/work/saveEffects';
import {startWork} from '../../../shared/work/startWork';
import {inSnapshot} from '../inSnapshot';
import {streamDownload} from '../streamDownload';
import {archiveFile} from '../../../../../contract/rules/exportFiles';
import {clinicDay} from '../../../shared/time/clinicTime';
import {readInBatches} from './readInBatches';
import {listSheets, selectReportFiles, type Sheet} from './sheets';

// An archive holds a database connection for as long as it downloads.
const SHARE_OF_POOL = 1 / 4;
const exportingClinics = new Set<string>();

// Each archive adds an audit entry for every prescription and report.
const archivesPerClinic = rateLimit('archive', {max: 10, windowMs: millisecondsInHour});

async function* writeSheet({services, actor}: Call, snapshot: Database, {rows, auditAs}: Sheet) {
  let isStart = true;
  for await (const batch of readInBatches<{id: string; patient_id: string}>(snapshot, rows)) {
    if (auditAs) {
      // Outside the snapshot, so that the entries outlive a dropped download.
      const {work, effects} = startWork(services, services.db, actor);
      batch.rows.forEach(row =>
        work.audit({action: auditAs, entityId: row.id, patientId: row.patient_id}),
      );
      await saveEffects(services.db, effects);
    }
    const columns = batch.fields.map(field => field.name);
    yield Buffer.from(toCsv(batch.rows, {columns, header: isStart, bom: isStart}));
    isStart = false;
  }
}

const fillArchive = async (call: Call<TeamRole>, snapshot: Database, zip: ZipWriter<unknown>) => {
  for (const sheet of listSheets(call.actor)) {
    await zip.add(`${sheet.name}.csv`, ReadableStream.from(writeSheet(call, snapshot, sheet)));
  }
  const batches = readInBatches<StoredFile & {path: string}>(
    snapshot,
    selectReportFiles(call.actor),
  );
  for await (const {rows} of batches) {
    for (const file of rows) {
      const content = {
        readable: ReadableStream.from(streamFile(snapshot, file)),
        size: file.fileSize,
      };
      await zip.add(file.path, content, {level: 0});
    }
  }
};

export const exportClinic = async (call: Call<TeamRole>) => {
  const {services, actor, now} = call;
  const {clinicId} = actor;
  await archivesPerClinic.spend(call, clinicId);
  const zipJs = await import('@zip.js/zip.js');
  if (exportingClinics.has(clinicId)) {
    throw new Refusal(409, 'export_running');
  }
  if (exportingClinics.size >= services.pool.options.max * SHARE_OF_POOL) {
    throw new Refusal(503, 'server_busy');
  }
  call.audit({action: 'clinic.exported', entityId: clinicId});

  return streamDownload(
    call,
    archiveFile(clinicDay(actor.clinic.timezone, now).today),
    async sink => {
      const zip = new zipJs.ZipWriter(sink, {useWebWorkers: false, lastModDate: now});
      exportingClinics.add(clinicId);
      await inSnapshot(services, snapshot => fillArchive(call, snapshot, zip)).finally(() =>
        exportingClinics.delete(clinicId),
      );
      await zip.close();
    },
  );
};
