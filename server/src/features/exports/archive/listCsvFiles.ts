import {eq, getTableColumns, getTableName, inArray, or, sql} from 'drizzle-orm';
import type {AnyPgColumn} from 'drizzle-orm/pg-core';

import type {AccessScope, ClinicTable} from '../../../shared/access/accessScope';
import {auditLog} from '../../../shared/audit/tables';
import type {TeamCall} from '../../../shared/http/call';
import type {CsvFile, RecordKind} from '../../../shared/records/recordKind';
import {members, users} from '../../accounts/tables';
import {mayNameActor} from '../../audit/outsiders';
import {centreLinks, centres} from '../../centres/tables';
import {clinics} from '../../clinics/tables';
import {adviceLines, doctorDoses, medicineGroups} from '../../groups/tables';
import {recordHistory} from '../../history/tables';
import {doctorHours, doctorLeave} from '../../hours/tables';
import {medicines} from '../../medicines/tables';
import {patientMerges} from '../../merges/tables';
import {orders} from '../../orders/tables';
import {pictures} from '../../paper/tables';
import {prescriptions} from '../../prescriptions/tables';
import {logoPath} from './logos';

export type ArchivedRow = Record<'id' | 'patient_id' | 'record_id' | 'table_name', string> & {
  is_removal?: boolean;
};

export type AuditedFile = CsvFile & {
  /** The record to log as exported for this row. */
  recordOf?: (row: ArchivedRow) => {id: string; kind?: RecordKind} | undefined;
};

const tableFile = (
  scope: AccessScope,
  table: ClinicTable,
  orderBy: AnyPgColumn,
  {omit = [], filePath}: NonNullable<RecordKind['archive']> = {},
) => {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([name]) => name !== 'clinicId' && !omit.includes(name),
  );
  const fields = {...Object.fromEntries(columns), ...(filePath && {file: filePath.as('file')})};
  return {name: getTableName(table), rows: scope.select(table, undefined, fields).orderBy(orderBy)};
};

const recordFiles = (scope: AccessScope, kind: RecordKind): AuditedFile[] =>
  kind.archive
    ? [
        {
          ...tableFile(scope, kind.table, kind.orderBy, kind.archive),
          recordOf: ({id}) => ({id, kind}),
        },
        ...(kind.archive.moreFiles?.(scope) ?? []),
      ]
    : [];

const selectMembers = (scope: AccessScope) =>
  scope
    .select(members, undefined, {
      id: members.id,
      displayName: members.displayName,
      role: members.role,
      // A patient's sign-in is their own, and may have been made at another clinic.
      email: sql`case when ${members.role} <> 'patient' then ${users.email} end`.as('email'),
      isAdmin: members.isAdmin,
      isActive: members.isActive,
      patientId: members.patientId,
      qualification: members.qualification,
      registrationNumber: members.registrationNumber,
      defaultPharmacyId: members.defaultPharmacyId,
      createdAt: members.createdAt,
    })
    .innerJoin(users, eq(users.id, members.userId))
    .orderBy(members.createdAt);

const selectCentres = (scope: AccessScope) => {
  const isCentreIn = (table: ClinicTable, centreId: AnyPgColumn) =>
    inArray(centres.id, scope.select(table, undefined, {centreId}));
  const isLinked = isCentreIn(centreLinks, centreLinks.centreId);
  const {id, name, type} = centres;
  return scope.unscopedDb
    .select({id, name, type, isLinked: sql`${isLinked}`.as('is_linked')})
    .from(centres)
    .where(
      or(
        isLinked,
        isCentreIn(orders, orders.centreId),
        isCentreIn(prescriptions, prescriptions.pharmacyId),
      ),
    )
    .orderBy(name);
};

const selectAuditLog = (scope: AccessScope, clinicId: string) => {
  const ifNamed = (column: AnyPgColumn) =>
    sql`case when ${mayNameActor(clinicId)} then ${column} end`;
  return scope
    .select(auditLog, undefined, {
      id: auditLog.id,
      at: auditLog.at,
      action: auditLog.action,
      userId: ifNamed(auditLog.userId).as('user_id'),
      memberId: ifNamed(auditLog.memberId).as('member_id'),
      memberName: ifNamed(members.displayName).as('member_name'),
      entityId: auditLog.entityId,
      patientId: auditLog.patientId,
      detail: auditLog.detail,
      recordCount: auditLog.recordCount,
      doneAt: auditLog.doneAt,
    })
    .leftJoin(members, eq(members.id, auditLog.memberId))
    .orderBy(auditLog.at, auditLog.sequence);
};

/** The archive's CSV files, in the order that they are written. */
export const listCsvFiles = (
  {actor: {clinicId}, services: {recordKinds}}: TeamCall,
  scope: AccessScope,
): AuditedFile[] => [
  {name: 'clinic', rows: scope.unscopedDb.select().from(clinics).where(eq(clinics.id, clinicId))},
  {name: 'members', rows: selectMembers(scope)},
  {name: 'centres', rows: selectCentres(scope)},
  ...recordKinds.flatMap(kind => recordFiles(scope, kind)),
  {
    ...tableFile(scope, recordHistory, recordHistory.sequence, {omit: ['sequence']}),
    // A record that still exists is logged with its own file.
    recordOf: ({is_removal, record_id: id, table_name}) =>
      is_removal
        ? {id, kind: recordKinds.find(({table}) => getTableName(table) === table_name)}
        : undefined,
  },
  tableFile(scope, patientMerges, patientMerges.mergedAt),
  tableFile(scope, medicines, medicines.name, {
    omit: ['reading', 'readWith', 'searchText', 'revision'],
  }),
  tableFile(scope, medicineGroups, medicineGroups.name),
  tableFile(scope, doctorDoses, doctorDoses.doctorId),
  tableFile(scope, doctorHours, doctorHours.doctorId),
  tableFile(scope, doctorLeave, doctorLeave.firstDay),
  tableFile(scope, adviceLines, adviceLines.savedAt),
  tableFile(scope, pictures, pictures.createdAt, {omit: ['jpeg'], filePath: logoPath}),
  {name: 'audit_log', rows: selectAuditLog(scope, clinicId)},
];
