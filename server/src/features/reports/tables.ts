import {boolean, index, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {instant, primaryId, withinClinic} from '../../shared/database/columns';
import {centres} from '../centres/tables';
import {orders} from '../orders/tables';
import {patients} from '../patients/tables';

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    clinicId: uuid().notNull(),
    patientId: uuid().notNull(),
    // Both are empty for a paper report brought from elsewhere.
    orderId: uuid(),
    centreId: uuid().references(() => centres.id),
    summary: text().notNull(),
    seenByDoctor: boolean().notNull().default(false),
    resultedAt: instant().notNull(),
  },
  table => [
    index('reports_by_patient').on(table.patientId, table.resultedAt),
    withinClinic('reports_order', [table.clinicId, table.orderId], orders),
    withinClinic('reports_patient', [table.clinicId, table.patientId], patients),
  ],
);
