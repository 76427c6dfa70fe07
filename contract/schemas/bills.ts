import * as z from 'zod';

import {problem} from '../problems/problems';
import {
  dateField,
  dateInput,
  idField,
  idInput,
  instantField,
  pageQuery,
  requiredTextInput,
  textInput,
} from './common';
import {amountInput, MAX_AMOUNT} from './fees';
import {pdfQuery} from './paper';

export const PAYMENT_METHODS = ['cash', 'upi', 'card'] as const;
export const FEE_KINDS = ['first', 'repeat', 'review'] as const;
export const LINE_KINDS = [...FEE_KINDS, 'given', 'other'] as const;
export const MAX_LINES = 100;

const lineSchema = z.object({
  /** Names the line within its bill, so that changes to different lines never undo each other. */
  key: z.string(),
  kind: z.enum(LINE_KINDS),
  name: z.string(),
  amount: z.number(),
});

export const paymentSchema = z.object({
  id: idField,
  billId: idField,
  receiptNumber: z.number(),
  /** Negative for a refund. */
  amount: z.number(),
  method: z.enum(PAYMENT_METHODS),
  reason: z.string(),
  /** The clinic's date when the money changed hands. */
  date: dateField,
  takenAt: instantField,
  takenById: idField,
  takenByName: z.string(),
});

const chargesSchema = z.object({
  lines: z.array(lineSchema),
  discount: z.number(),
  isWaived: z.boolean(),
  /** Its visit did not take place. */
  isCancelled: z.boolean(),
  total: z.number(),
});

export const billSchema = chargesSchema.extend({
  id: idField,
  patientId: idField,
  patientName: z.string(),
  patientCode: z.string(),
  doctorId: idField,
  doctorName: z.string(),
  /** The one bill for this patient's visits to this doctor on `date`. */
  isForVisit: z.boolean(),
  /** Null until the visit is finished, or something is given in it. */
  visitId: idField.nullable(),
  date: dateField,
  currency: z.string(),
  /** Payments less refunds. */
  paid: z.number(),
  /** Negative when there is money to give back. */
  due: z.number(),
  payments: z.array(paymentSchema),
  createdAt: instantField,
  editedAt: instantField.nullable(),
});

/** What a bill charged until someone changed it. */
export const billChangeSchema = z.object({
  at: instantField,
  memberName: z.string().nullable(),
  before: chargesSchema,
});

export const billQuery = pageQuery.extend({
  patientId: idInput.optional(),
  /** `dues` is the bills of earlier days with money to take or to give back. */
  view: z.enum(['all', 'dues']).default('all'),
});

/** `slip` is for an 80 mm receipt printer, and `page` the doctor's paper. */
export const receiptQuery = pdfQuery.extend({paper: z.enum(['page', 'slip']).default('page')});

export const lineNameInput = requiredTextInput(200);
export const reasonInput = textInput(200);

const lineKeyInput = requiredTextInput(100);
const lineInput = z.object({name: lineNameInput, amount: amountInput});

export const createBillInput = z.object({
  id: idInput.optional(),
  patientId: idInput,
  doctorId: idInput,
  lines: z.array(lineInput).min(1).max(MAX_LINES),
  discount: amountInput.default(0),
});

/**
 * From a device that has not seen the visit's bill. If the ID in the path is new, the write goes
 * to this visit's bill, which is made if need be. `fee` is what the device showed.
 */
const billedVisitInput = z.object({
  patientId: idInput,
  doctorId: idInput,
  date: dateInput,
  fee: z.object({kind: z.enum(FEE_KINDS), amount: amountInput}).optional(),
});

export const changeBillInput = z
  .object({
    /** Each replaces the line with its key, or is added. */
    setLines: z
      .array(lineInput.extend({key: lineKeyInput, kind: z.enum(LINE_KINDS).default('other')}))
      .max(MAX_LINES),
    removeLines: z.array(lineKeyInput).max(MAX_LINES),
    discount: amountInput,
    isWaived: z.boolean(),
    /** Charges for a visit that the queue has as not taken place. */
    isCancelled: z.literal(false),
    visit: billedVisitInput,
  })
  .partial();

export const paymentInput = z
  .object({
    id: idInput.optional(),
    amount: z
      .number()
      .int()
      .min(-MAX_AMOUNT)
      .max(MAX_AMOUNT)
      .refine(amount => amount !== 0, problem('amount_zero')),
    method: z.enum(PAYMENT_METHODS),
    reason: reasonInput.default(''),
    visit: billedVisitInput.optional(),
  })
  .refine(({amount, reason}) => amount > 0 || reason !== '', {
    error: problem('refund_needs_reason'),
    path: ['reason'],
  });

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type FeeKind = (typeof FEE_KINDS)[number];
export type BillLine = z.infer<typeof lineSchema>;
export type Charges = z.infer<typeof chargesSchema>;
export type Payment = z.infer<typeof paymentSchema>;
export type Bill = z.infer<typeof billSchema>;
export type BillQuery = z.infer<typeof billQuery>;
export type ReceiptQuery = z.infer<typeof receiptQuery>;
export type BilledVisit = z.infer<typeof billedVisitInput>;
export type CreateBillInput = z.infer<typeof createBillInput>;
export type ChangeBillInput = z.infer<typeof changeBillInput>;
export type PaymentInput = z.infer<typeof paymentInput>;
