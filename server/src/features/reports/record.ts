import type {DiagnosticReport} from '@medplum/fhirtypes';
import {and, eq, isNull, sql} from 'drizzle-orm';

import {ifAny, referTo} from '../../shared/fhir/elements';
import type {AuditedKind, RecordKind} from '../../shared/records/recordKind';
import {labValueRecord} from '../observations/record';
import {isValidLabValue, labValues} from '../observations/tables';
import {orderRecord} from '../orders/record';
import {type ReportRow, reports} from './tables';

const DATA_LOST = {
  url: 'http://hl7.org/fhir/StructureDefinition/data-absent-reason',
  valueCode: 'error',
};

const toDiagnosticReport = (
  report: ReportRow,
  file: Buffer | null,
  values: {id: string}[],
): DiagnosticReport => ({
  resourceType: 'DiagnosticReport',
  id: report.id,
  basedOn: ifAny(report.orderId, id => [referTo('ServiceRequest', id)]),
  status: 'final',
  code: {text: report.title},
  subject: referTo('Patient', report.patientId),
  issued: report.resultedAt,
  performer: ifAny(report.centreId, id => [referTo('Organization', id)]),
  result: ifAny(values, all => all.map(({id}) => referTo('Observation', id))),
  conclusion: report.summary || undefined,
  presentedForm: [
    {
      contentType: report.fileType,
      title: report.fileName,
      size: report.fileSize,
      ...(file ? {data: file.toString('base64')} : {extension: [DATA_LOST]}),
    },
  ],
});

// Made of nothing that a user typed, so it is safe to unpack anywhere.
const filePath = sql`'reports/' || ${reports.id} || '.' || split_part(${reports.fileType}, '/', 2)`;

export const reportRecord: AuditedKind<typeof reports> = {
  table: reports,
  parent: {kind: orderRecord, column: reports.orderId},
  // `report.resulted` would say that a new result has come.
  event: 'order.changed',
  auditSubject: 'report',
  merge: {describe: row => ({at: row.resultedAt, summary: row.title}), precedesVisit: true},
  orderBy: reports.resultedAt,
  archive: {omit: ['fileId'], filePath},
  fhir: {
    // A withdrawn report may be someone else's.
    where: isNull(reports.withdrawnAt),
    async *toResources(rows, {scope, readFile}) {
      for (const report of rows) {
        const values = await scope
          .select(labValues, and(eq(labValues.reportId, report.id), isValidLabValue))
          .orderBy(labValues.position);
        yield toDiagnosticReport(report, await readFile(report), values);
      }
    },
  },
};

export const labValueUnderReport: RecordKind<typeof labValues> = {
  ...labValueRecord,
  parent: {kind: reportRecord, column: labValues.reportId},
};
