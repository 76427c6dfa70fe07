import * as z from 'zod';

import {billSchema, PAYMENT_METHODS, paymentSchema} from './bills';
import {dateField, dateInput, idField, idInput, instantField, textInput} from './common';
import {amountInput} from './fees';

/** Today by default. */
export const cashBookQuery = z.object({date: dateInput.optional()});

export const closingSchema = z.object({
  id: idField,
  date: dateField,
  /** The day's cash, less cash refunds, when it was closed. */
  expected: z.number(),
  counted: z.number(),
  /** Negative when cash is short. */
  difference: z.number(),
  note: z.string(),
  closedAt: instantField,
  closedByName: z.string(),
});

const cashEntrySchema = paymentSchema.extend({
  ...billSchema.pick({
    patientId: true,
    patientName: true,
    patientCode: true,
    doctorId: true,
    doctorName: true,
  }).shape,
  /** It reached the server after its day was first closed. */
  isLate: z.boolean(),
});

const sharesSchema = z.array(
  z.object({id: idField, name: z.string(), amount: z.number(), cash: z.number()}),
);

/** Every sum is of payments less refunds. */
export const cashBookSchema = z.object({
  date: dateField,
  currency: z.string(),
  total: z.number(),
  refunded: z.number(),
  byMethod: z.record(z.enum(PAYMENT_METHODS), z.number()),
  byDoctor: sharesSchema,
  byTaker: sharesSchema,
  payments: z.array(cashEntrySchema),
  /** The day's bills that still have money to take or to give back. */
  dues: z.array(billSchema),
  /** The day's bills that were waived or discounted. */
  reduced: z.array(billSchema),
  /** Oldest first. A recount adds another. */
  closings: z.array(closingSchema),
});

export const closeDayInput = z.object({
  id: idInput.optional(),
  date: dateInput.optional(),
  counted: amountInput,
  note: textInput(200).default(''),
});

export type CashEntry = z.infer<typeof cashEntrySchema>;
export type Closing = z.infer<typeof closingSchema>;
export type CashBook = z.infer<typeof cashBookSchema>;
export type CloseDayInput = z.infer<typeof closeDayInput>;
