import {date, index, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {type Letter, LETTER_KINDS} from '../../../../contract/schemas/letters';
import {instant, primaryId, withinClinic} from '../../shared/database/columns';
import {members} from '../accounts/tables';
import {patients} from '../patients/tables';
import {visits} from '../visits/tables';

export const letters = pgTable(
  'letters',
  {
    id: primaryId(),
    clinicId: uuid().notNull(),
    visitId: uuid().notNull(),
    patientId: uuid().notNull(),
    doctorId: uuid().notNull(),
    kind: text({enum: LETTER_KINDS}).notNull(),
    text: text().notNull(),
    date: date().notNull(),
    patient: jsonb().$type<Letter['patient']>().notNull(),
    doctorName: text().notNull(),
    createdAt: instant().notNull(),
    withdrawal: jsonb().$type<NonNullable<Letter['withdrawal']>>(),
  },
  table => [
    index('letters_by_patient').on(table.patientId, table.createdAt),
    index('letters_by_visit').on(table.visitId),
    withinClinic('letters_visit', [table.clinicId, table.visitId], visits),
    withinClinic('letters_patient', [table.clinicId, table.patientId], patients),
    withinClinic('letters_doctor', [table.clinicId, table.doctorId], members),
  ],
);

export type LetterRow = typeof letters.$inferSelect;
