import {eq, getTableColumns, inArray, or, sql, type SQLWrapper} from 'drizzle-orm';
import {type AnyPgColumn, type PgTable, QueryBuilder} from 'drizzle-orm/pg-core';

import type {Actor, TeamRole} from '../../../shared/access/actor';
import {reach} from '../../../shared/access/reach';
import {auditLog} from '../../../shared/audit/tables';
import {members, users} from '../../accounts/tables';
import {mayNameActor} from '../../audit/outsiders';
import {centreLinks, centres} from '../../centres/tables';
import {clinics} from '../../clinics/tables';
import {followUps} from '../../followUps/tables';
import {doctorDoses, medicineGroups} from '../../groups/tables';
import {medicines} from '../../medicines/tables';
import {patientMerges} from '../../merges/tables';
import {orders} from '../../orders/tables';
import {patients} from '../../patients/tables';
import {prescriptions} from '../../prescriptions/tables';
import {waitEntries} from '../../queue/tables';
import {reports} from '../../reports/tables';
import {visits, vitals} from '../../visits/tables';

export type Sheet = {
  name: string;
  rows: SQLWrapper;
  /** Each row is logged as this before it leaves. */
  auditAs?: 'prescription.exportedWithClinic' | 'report.exportedWithClinic';
};

const query = new QueryBuilder({casing: 'snake_case'});

// Made of nothing that a user typed, so it is safe to unpack anywhere.
const reportPath = sql`'reports/' || ${reports.id} || '.' || split_part(${reports.fileType}, '/', 2)`;

export const selectReportFiles = (actor: Actor<TeamRole>) =>
  sql`select ${reportPath} as path, ${reports.fileId} as "fileId", ${reports.fileSize} as "fileSize"
    from ${reports} where ${reach(actor, reports)} order by ${reports.resultedAt}`;

/** The archive's CSV files, in the order that they are written. */
export const listSheets = (actor: Actor<TeamRole>): Sheet[] => {
  const own = <Table extends PgTable & {clinicId: AnyPgColumn}>(
    table: Table,
    order: AnyPgColumn,
    leftOut: (keyof Table['_']['columns'])[] = [],
    added = {},
  ) => {
    const columns = Object.entries<AnyPgColumn>(getTableColumns(table)).filter(
      ([name]) => name !== 'clinicId' && !leftOut.includes(name),
    );
    return query
      .select({...Object.fromEntries(columns), ...added})
      .from<PgTable>(table)
      .where(reach(actor, table))
      .orderBy(order);
  };
  const isCentreIn = (table: PgTable & {clinicId: AnyPgColumn}, centreId: AnyPgColumn) =>
    inArray(centres.id, query.select({centreId}).from(table).where(reach(actor, table)));
  const isLinked = isCentreIn(centreLinks, centreLinks.centreId);
  const ifNamed = (column: AnyPgColumn) =>
    sql`case when ${mayNameActor(actor.clinicId)} then ${column} end`;

  return [
    {name: 'clinic', rows: query.select().from(clinics).where(eq(clinics.id, actor.clinicId))},
    {
      name: 'members',
      rows: query
        .select({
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
        .from(members)
        .innerJoin(users, eq(users.id, members.userId))
        .where(reach(actor, members))
        .orderBy(members.createdAt),
    },
    {
      name: 'centres',
      rows: query
        .select({
          id: centres.id,
          name: centres.name,
          type: centres.type,
          isLinked: sql`${isLinked}`.as('is_linked'),
        })
        .from(centres)
        .where(
          or(
            isLinked,
            isCentreIn(orders, orders.centreId),
            isCentreIn(prescriptions, prescriptions.pharmacyId),
          ),
        )
        .orderBy(centres.name),
    },
    {name: 'patients', rows: own(patients, patients.code, ['searchKeys', 'revision'])},
    {name: 'patient_merges', rows: own(patientMerges, patientMerges.mergedAt)},
    {
      name: 'wait_entries',
      rows: own(waitEntries, waitEntries.joinedAt, [
        'linkKey',
        'orderKey',
        'wasToldTwoAhead',
        'wasToldTurn',
      ]),
    },
    {name: 'visits', rows: own(visits, visits.createdAt)},
    {name: 'vitals', rows: own(vitals, vitals.takenAt)},
    {
      name: 'prescriptions',
      rows: own(prescriptions, prescriptions.createdAt, ['items']),
      auditAs: 'prescription.exportedWithClinic',
    },
    {
      name: 'prescription_items',
      rows: sql`
        select id as prescription_id, patient_id, line, medicine_id, name, dose, frequency, days, instructions
        from ${prescriptions}, rows from (jsonb_to_recordset(items)
          as ("medicineId" text, name text, dose text, frequency text, days int, instructions text))
          with ordinality as item (medicine_id, name, dose, frequency, days, instructions, line)
        where ${reach(actor, prescriptions)}
        order by created_at, id, line`,
    },
    {name: 'orders', rows: own(orders, orders.createdAt)},
    {
      name: 'reports',
      rows: own(reports, reports.resultedAt, ['fileId'], {file: reportPath.as('file')}),
      auditAs: 'report.exportedWithClinic',
    },
    {name: 'follow_ups', rows: own(followUps, followUps.dueDate, ['isReminderOwed'])},
    {
      name: 'medicines',
      rows: own(medicines, medicines.name, ['reading', 'readWith', 'searchText', 'revision']),
    },
    {name: 'medicine_groups', rows: own(medicineGroups, medicineGroups.name)},
    {name: 'doctor_doses', rows: own(doctorDoses, doctorDoses.doctorId)},
    {
      name: 'audit_log',
      rows: query
        .select({
          id: auditLog.id,
          at: auditLog.at,
          action: auditLog.action,
          userId: ifNamed(auditLog.userId).as('user_id'),
          memberId: ifNamed(auditLog.memberId).as('member_id'),
          memberName: ifNamed(members.displayName).as('member_name'),
          entityId: auditLog.entityId,
          patientId: auditLog.patientId,
          detail: auditLog.detail,
        })
        .from(auditLog)
        .leftJoin(members, eq(members.id, auditLog.memberId))
        .where(reach(actor, auditLog))
        .orderBy(auditLog.at, auditLog.sequence),
    },
  ];
};
