import {sql} from 'drizzle-orm';
import {date, index, json, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {CONDITION_STATUSES, type StoredMedicineHistory} from '../../../../contract/schemas/chart';
import {instant, primaryId, withinClinic} from '../../shared/database/columns';
import {members} from '../accounts/tables';
import {patients} from '../patients/tables';
import {visits} from '../visits/tables';

const entryColumns = () => ({
  id: primaryId(),
  clinicId: uuid().notNull(),
  patientId: uuid().notNull(),
  date: date().notNull(),
  at: instant().notNull(),
});

export const conditions = pgTable(
  'conditions',
  {
    ...entryColumns(),
    /** Who recorded it. An import has nobody. */
    memberId: uuid(),
    text: text().notNull(),
    status: text({enum: CONDITION_STATUSES}).notNull().default('active'),
  },
  table => [
    index('conditions_by_patient').on(table.patientId, table.at),
    index('conditions_by_text')
      .on(table.clinicId, table.text, table.patientId)
      .where(sql`status = 'active'`),
    withinClinic('conditions_patient', [table.clinicId, table.patientId], patients),
    withinClinic('conditions_member', [table.clinicId, table.memberId], members),
  ],
);

const medicineColumns = () => ({
  ...entryColumns(),
  memberId: uuid().notNull(),
  medicineId: uuid().notNull(),
  name: text().notNull(),
});

export const medicinesFromElsewhere = pgTable(
  'medicines_from_elsewhere',
  {...medicineColumns(), dose: text().notNull(), frequency: text().notNull()},
  table => [
    index('medicines_from_elsewhere_by_patient').on(table.patientId, table.at),
    withinClinic('medicines_from_elsewhere_patient', [table.clinicId, table.patientId], patients),
    withinClinic('medicines_from_elsewhere_member', [table.clinicId, table.memberId], members),
  ],
);

export const medicineStops = pgTable(
  'medicine_stops',
  {...medicineColumns(), visitId: uuid(), reason: text().notNull()},
  table => [
    index('medicine_stops_by_patient').on(table.patientId, table.at),
    withinClinic('medicine_stops_patient', [table.clinicId, table.patientId], patients),
    withinClinic('medicine_stops_member', [table.clinicId, table.memberId], members),
    withinClinic('medicine_stops_visit', [table.clinicId, table.visitId], visits),
  ],
);

/** Derived from a patient's prescriptions and the two tables above. With no row, all are read. */
export const medicineLists = pgTable(
  'medicine_lists',
  {
    patientId: uuid().primaryKey(),
    clinicId: uuid().notNull(),
    summary: json().$type<StoredMedicineHistory['summary']>(),
    /** By medicine ID, the last day on which it is taken. Null means until it is stopped. */
    lastDays: jsonb().$type<Record<string, string | null>>().notNull(),
    /** By medicine ID, the last day before a long-term medicine's refill is overdue. */
    supplyEnds: jsonb().$type<Record<string, string>>().notNull().default({}),
    /** The earliest of those. */
    supplyEndsOn: date(),
  },
  table => [
    index('medicine_lists_by_supply').on(table.clinicId, table.supplyEndsOn),
    withinClinic('medicine_lists_patient', [table.clinicId, table.patientId], patients),
  ],
);
