import * as z from 'zod';

import {currentMedicineSchema} from './chart';
import {dateField, pageOf, pageQuery, textInput} from './common';
import {followUpSchema} from './followUps';
import {patientSchema} from './patients';

export const MAX_RECALL_TEXT = 100;

/** A patient must fit every filter that is given. */
export const recallQuery = pageQuery.extend({
  /** One or more, as a doctor writes them. */
  condition: textInput(MAX_RECALL_TEXT).optional(),
  /** An ingredient, a brand or a class. */
  medicine: textInput(MAX_RECALL_TEXT).optional(),
  notSeenMonths: z.coerce.number<number>().int().min(1).max(120).optional(),
  /** With `medicine`, it is that medicine's refill. */
  refill: z.enum(['overdue']).optional(),
});

const recalledPatientSchema = patientSchema
  .pick({
    id: true,
    code: true,
    name: true,
    sex: true,
    dob: true,
    dobIsEstimate: true,
    phone: true,
    otherPhones: true,
    lastVisitDate: true,
  })
  .extend({
    /** Only the parts of the chart that the filters asked about. */
    reasons: patientSchema.pick({pregnancyDueDate: true, isBreastfeeding: true}).extend({
      conditions: z.array(z.string()),
      medicines: z.array(currentMedicineSchema.pick({name: true, refillOverdueDays: true})),
    }),
    /** The active ones, earliest first. */
    followUps: z.array(followUpSchema),
  });

export const recallListSchema = pageOf(recalledPatientSchema).extend({
  total: z.number(),
  /** The clinic's day on which the list was made. */
  date: dateField,
});

export type RecallQuery = z.infer<typeof recallQuery>;
export type RecallFilters = Omit<RecallQuery, 'limit' | 'cursor'>;
export type RecalledPatient = z.infer<typeof recalledPatientSchema>;
