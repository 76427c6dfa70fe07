import {sql} from 'drizzle-orm';
import {boolean, index, integer, pgTable, text, unique, uuid} from 'drizzle-orm/pg-core';

import {REPORT_FILE_TYPES} from '../../../../contract/schemas/reports';
import {instant, primaryId, withinClinic} from '../../shared/database/columns';
import {members} from '../accounts/tables';
import {centres} from '../centres/tables';
import {orders} from '../orders/tables';
import {patients} from '../patients/tables';

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    clinicId: uuid().notNull(),
    patientId: uuid().notNull(),
    // A paper report has no centre, and an order and a doctor only if it was ordered for any lab.
    orderId: uuid(),
    centreId: uuid().references(() => centres.id),
    doctorId: uuid(),
    title: text().notNull(),
    summary: text().notNull(),
    isUrgent: boolean().notNull().default(false),
    seenByDoctor: boolean().notNull().default(false),
    fileId: uuid().notNull(),
    fileName: text().notNull(),
    fileType: text({enum: REPORT_FILE_TYPES}).notNull(),
    fileSize: integer().notNull(),
    isEncrypted: boolean().notNull().default(false),
    resultedAt: instant().notNull(),
    withdrawnAt: instant(),
    withdrawalReason: text(),
  },
  table => [
    unique('reports_in_clinic').on(table.id, table.clinicId),
    index('reports_by_patient').on(table.patientId, table.resultedAt),
    index('reports_by_order').on(table.orderId),
    index('reports_by_clinic').on(table.clinicId, table.resultedAt, table.id),
    index('reports_by_centre').on(table.centreId, table.resultedAt, table.id),
    index('reports_unseen')
      .on(table.clinicId, table.isUrgent, table.resultedAt, table.id)
      .where(sql`not seen_by_doctor and withdrawn_at is null`),
    withinClinic('reports_order', [table.clinicId, table.orderId], orders),
    withinClinic('reports_patient', [table.clinicId, table.patientId], patients),
    withinClinic('reports_doctor', [table.clinicId, table.doctorId], members),
  ],
);

export type ReportRow = typeof reports.$inferSelect;
