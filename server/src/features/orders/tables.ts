import {sql} from 'drizzle-orm';
import {index, pgTable, text, unique, uuid} from 'drizzle-orm/pg-core';

import {ORDER_STATUSES} from '../../../../contract/schemas/orders';
import {instant, primaryId, withinClinic} from '../../shared/database/columns';
import {members} from '../accounts/tables';
import {centres} from '../centres/tables';
import {patients} from '../patients/tables';
import {visits} from '../visits/tables';

export const orders = pgTable(
  'orders',
  {
    id: primaryId(),
    clinicId: uuid().notNull(),
    visitId: uuid().notNull(),
    patientId: uuid().notNull(),
    doctorId: uuid().notNull(),
    /** Null for a test that the patient may have done at any lab. */
    centreId: uuid().references(() => centres.id),
    testType: text().notNull(),
    note: text().notNull().default(''),
    status: text({enum: ORDER_STATUSES}).notNull().default('ordered'),
    createdAt: instant().notNull(),
    closedAt: instant(),
  },
  table => [
    unique('orders_in_clinic').on(table.id, table.clinicId),
    index('orders_by_patient').on(table.patientId, table.createdAt),
    index('orders_by_doctor').on(table.doctorId, table.createdAt),
    index('orders_by_clinic').on(table.clinicId, table.createdAt, table.id),
    index('orders_by_clinic_status').on(table.clinicId, table.status, table.createdAt, table.id),
    index('orders_by_centre').on(table.centreId, table.createdAt, table.id),
    index('orders_by_centre_status').on(table.centreId, table.status, table.createdAt, table.id),
    index('orders_closed')
      .on(table.centreId, table.closedAt, table.id)
      .where(sql`closed_at is not null`),
    withinClinic('orders_visit', [table.clinicId, table.visitId], visits),
    withinClinic('orders_patient', [table.clinicId, table.patientId], patients),
    withinClinic('orders_doctor', [table.clinicId, table.doctorId], members),
  ],
);
