import {sql} from 'drizzle-orm';
import {index, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {
  type LateWarning,
  PRESCRIPTION_STATUSES,
  type PrescriptionItem,
  type PrintedItem,
  type SignedDetails,
  type UncheckedHandover,
  type Warning,
} from '../../../../contract/schemas/prescriptions';
import {instant, primaryId, withinClinic} from '../../shared/database/columns';
import {members} from '../accounts/tables';
import {centres} from '../centres/tables';
import {patients} from '../patients/tables';
import {visits} from '../visits/tables';

/** With the late warnings that stood when it was reported. */
export type StoredHandover = UncheckedHandover & {warningKeys: string[]};

export const prescriptions = pgTable(
  'prescriptions',
  {
    id: primaryId(),
    clinicId: uuid().notNull(),
    visitId: uuid().notNull(),
    patientId: uuid().notNull(),
    doctorId: uuid().notNull(),
    pharmacyId: uuid().references(() => centres.id),
    items: jsonb().$type<PrescriptionItem[]>().notNull(),
    status: text({enum: PRESCRIPTION_STATUSES}).notNull(),
    signed: jsonb().$type<SignedDetails>(),
    confirmedWarnings: jsonb().$type<Warning[]>().notNull().default([]),
    heldWarnings: jsonb().$type<Warning[]>().notNull().default([]),
    lateWarnings: jsonb().$type<LateWarning[]>().notNull().default([]),
    /** The warnings that Finalise did not ask about. See `SafetyResult`. */
    settledKeys: text().array().notNull().default([]),
    groupIds: uuid().array().notNull().default([]),
    notSupplied: uuid().array().notNull().default([]),
    uncheckedHandovers: jsonb().$type<StoredHandover[]>().notNull().default([]),
    /** Finds it by the name, code and phone that it was signed with, once the patient's have changed. */
    searchKeys: text(),
    createdAt: instant().notNull(),
    sentAt: instant(),
    closedAt: instant(),
  },
  table => [
    index('prescriptions_by_patient').on(table.patientId, table.sentAt),
    index('prescriptions_by_visit').on(table.visitId),
    index('prescriptions_by_doctor').on(table.doctorId, table.sentAt),
    index('prescriptions_by_pharmacy').on(table.pharmacyId, table.sentAt),
    index('prescriptions_to_dispense')
      .on(table.pharmacyId, table.sentAt)
      .where(sql`status = 'sent'`),
    index('prescriptions_closed')
      .on(table.pharmacyId, table.closedAt)
      .where(sql`closed_at is not null`),
    index('prescriptions_renamed')
      .on(table.pharmacyId)
      .where(sql`search_keys is not null`),
    withinClinic('prescriptions_visit', [table.clinicId, table.visitId], visits),
    withinClinic('prescriptions_patient', [table.clinicId, table.patientId], patients),
    withinClinic('prescriptions_doctor', [table.clinicId, table.doctorId], members),
  ],
);

/** Its pharmacy has something left to hand over. */
export const isOwed = sql`(
  pharmacy_id is not null and (status = 'sent' or status = 'dispensed' and not_supplied <> '{}'))`;

/** As `listToDispense`. */
const TO_DISPENSE = sql.raw('$[*] ? (!(@.isGivenHere == true))');

export const itemsToDispense = sql<PrescriptionItem[]>`
  jsonb_path_query_array(items, '${TO_DISPENSE}')`;

// Taking one short field saves copying each whole item.
export const countToDispense = sql<number>`
  jsonb_array_length(jsonb_path_query_array(items, '${TO_DISPENSE}.days'))`;

/** The patient has some of it, or may yet get some. */
export const mayBeTaken = sql`(status <> 'cancelled' or unchecked_handovers <> '[]')`;

/** Of a cancelled prescription, only what was handed over all the same. */
export const takenItems = sql`case when status <> 'cancelled' then items else
  jsonb_path_query_array(items, '$[*] ? (@.medicineId == $handovers[*].medicineIds[*])',
    jsonb_build_object('handovers', unchecked_handovers)) end`;

export type PrescriptionRow = typeof prescriptions.$inferSelect;
export type SentPrescriptionRow = Omit<PrescriptionRow, 'items'> & {
  items: PrintedItem[];
  signed: SignedDetails;
};

/** The database refuses a sent prescription whose items have no wording. */
export const wasSent = <Row extends PrescriptionRow>(row: Row): row is Row & SentPrescriptionRow =>
  row.signed !== null;
