import {randomUUID} from 'node:crypto';
import {and, eq, inArray} from 'drizzle-orm';

import {bundleFile} from '../../../../../contract/rules/exportFiles';
import {isItemised} from '../../../../../contract/schemas/auditActions';
import {createScope} from '../../../shared/access/accessScope';
import {readIfSound} from '../../../shared/files/readIfSound';
import type {StoredFile} from '../../../shared/files/storedFiles';
import type {Call, TeamCall} from '../../../shared/http/call';
import {keyColumns, type RecordKind} from '../../../shared/records/recordKind';
import {members} from '../../accounts/tables';
import {centres} from '../../centres/tables';
import {findPatient} from '../../patients/findPatient';
import {streamDownload} from '../streamDownload';
import {toOrganization, toPractitioner} from './providers';

const CHUNK_LENGTH = 64 * 1024;

type Chart = {kind: RecordKind; rows: Record<string, unknown>[]}[];

const readChart = ({services, scope: {access}}: Call, patientId: string) =>
  services.inTransaction(
    async db => {
      const chart: Chart = [];
      for (const kind of services.recordKinds.filter(({fhir}) => fhir)) {
        const isExported = and(eq(keyColumns(kind).patientId, patientId), kind.fhir?.where);
        const rows = await createScope(db, access).select(kind, isExported).orderBy(kind.orderBy);
        chart.push({kind, rows});
      }
      return chart;
    },
    {isSnapshot: true},
  );

/** The chart, then the doctors and organisations that `references` has gathered from it. */
async function* listResources(
  {services, scope, unscopedDb, actor, today}: TeamCall,
  chart: Chart,
  references: Set<string>,
) {
  const readFile = (file: StoredFile) =>
    readIfSound(services, file).then(pieces => pieces && Buffer.concat(pieces));
  const context = {scope, today, timezone: actor.clinic.timezone, readFile};
  for (const {kind, rows} of chart) {
    yield* kind.fhir?.toResources(rows, context) ?? [];
  }
  const idsOf = (type: string) => [...references].flatMap(text => text.split(`${type}/`)[1] ?? []);
  const [doctors, performers] = await Promise.all([
    scope.select(members, inArray(members.id, idsOf('Practitioner'))),
    unscopedDb
      .select()
      .from(centres)
      .where(inArray(centres.id, idsOf('Organization'))),
  ]);
  yield* [{...actor.clinic, id: actor.clinicId}, ...performers].map(toOrganization);
  yield* doctors.map(toPractitioner);
}

/** Written in chunks, so that only one report's file is in memory at a time. */
async function* writeBundle(call: TeamCall, chart: Chart) {
  const references = new Set<string>();
  const gatherReference = (key: string, value: unknown) => {
    if (key === 'reference') {
      references.add(String(value));
    }
    return value;
  };
  let text = `{"resourceType":"Bundle","id":"${randomUUID()}","type":"collection","timestamp":"${call.at}","entry":[`;
  let separator = '\n';
  for await (const resource of listResources(call, chart, references)) {
    const fullUrl = `${call.services.publicUrl}/fhir/${resource.resourceType}/${resource.id}`;
    text += separator + JSON.stringify({fullUrl, resource}, gatherReference);
    separator = ',\n';
    if (text.length > CHUNK_LENGTH) {
      yield Buffer.from(text);
      text = '';
    }
  }
  yield Buffer.from(`${text}\n]}\n`);
}

export const exportPatient = async (call: TeamCall, id: string) => {
  const {id: patientId, code} = await findPatient(call, id);
  const chart = await readChart(call, patientId);
  for (const {kind, rows} of chart) {
    const {auditSubject} = kind;
    if (isItemised(auditSubject)) {
      rows.forEach(row => call.audit(`${auditSubject}.exported`, {id: String(row.id), patientId}));
    }
  }
  call.audit('patient.exported', {id: patientId, patientId});

  return streamDownload(call, bundleFile(code), sink =>
    ReadableStream.from(writeBundle(call, chart)).pipeTo(sink, {preventAbort: true}),
  );
};
