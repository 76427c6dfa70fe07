import {and, eq, inArray, isNull, ne} from 'drizzle-orm';
import type {AnyPgColumn} from 'drizzle-orm/pg-core';

import type {TeamRole} from '../../../shared/access/actor';
import {reach} from '../../../shared/access/reach';
import type {Call} from '../../../shared/http/call';
import {members} from '../../accounts/tables';
import {centres} from '../../centres/tables';
import {followUps} from '../../followUps/tables';
import {lookUpMedicines} from '../../medicines/lookUpMedicines';
import {orders} from '../../orders/tables';
import {prescriptions} from '../../prescriptions/tables';
import {reports} from '../../reports/tables';
import {visits, vitals} from '../../visits/tables';
import {inSnapshot} from '../inSnapshot';

export type Chart = Awaited<ReturnType<typeof readChart>>;

/** One patient's records. A draft was never prescribed; a withdrawn report may be someone else's. */
export const readChart = ({services, actor}: Call<TeamRole>, patientId: string) =>
  inSnapshot(services, async db => {
    const theirs = (table: Record<'clinicId' | 'patientId', AnyPgColumn>) =>
      and(eq(table.patientId, patientId), reach(actor, table));
    const records = {
      visits: await db.select().from(visits).where(theirs(visits)).orderBy(visits.createdAt),
      vitals: await db.select().from(vitals).where(theirs(vitals)).orderBy(vitals.takenAt),
      prescriptions: await db
        .select()
        .from(prescriptions)
        .where(and(theirs(prescriptions), ne(prescriptions.status, 'draft')))
        .orderBy(prescriptions.sentAt),
      orders: await db.select().from(orders).where(theirs(orders)).orderBy(orders.createdAt),
      reports: await db
        .select()
        .from(reports)
        .where(and(theirs(reports), isNull(reports.withdrawnAt)))
        .orderBy(reports.resultedAt),
      followUps: await db
        .select()
        .from(followUps)
        .where(theirs(followUps))
        .orderBy(followUps.dueDate),
    };
    const doctorIds = [
      ...records.visits,
      ...records.prescriptions,
      ...records.orders,
      ...records.followUps,
    ].map(row => row.doctorId);
    const centreIds = [
      ...records.orders.map(order => order.centreId),
      ...records.prescriptions.flatMap(prescription => prescription.pharmacyId ?? []),
    ];
    const medicineIds = records.prescriptions.flatMap(({items}) =>
      items.map(item => item.medicineId),
    );
    return {
      ...records,
      doctors: await db
        .select()
        .from(members)
        .where(inArray(members.id, [...new Set(doctorIds)])),
      centres: await db
        .select()
        .from(centres)
        .where(inArray(centres.id, [...new Set(centreIds)])),
      findMedicine: await lookUpMedicines(db, actor.clinicId, medicineIds),
    };
  });
