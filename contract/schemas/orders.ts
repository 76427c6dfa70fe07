import * as z from 'zod';

import {problem} from '../problems/problems';
import {CENTRE_TYPES} from './centres';
import {idField, idInput, instantField, pageQuery, requiredTextInput, textInput} from './common';
import {prescriptionSchema} from './prescriptions';

export const ORDER_STATUSES = ['ordered', 'received', 'resulted', 'cancelled'] as const;
export const MAX_TEST_NAME_LENGTH = 200;
export const MAX_TESTS_AT_ONCE = 30;

/** All that a lab or an imaging centre may know of a patient. */
const referredPatientSchema = prescriptionSchema.shape.signed
  .unwrap()
  .shape.patient.pick({name: true, code: true, age: true, sex: true, phone: true});

export const orderSchema = z.object({
  id: idField,
  clinicId: idField,
  visitId: idField,
  patientId: idField,
  doctorId: idField,
  /** Null, with the centre's name and type, for a test that may be done at any lab. */
  centreId: idField.nullable(),
  testType: z.string(),
  /** From the doctor to the centre. Empty for a patient. */
  note: z.string(),
  status: z.enum(ORDER_STATUSES),
  createdAt: instantField,
  /** When it got its latest result, or was cancelled. */
  closedAt: instantField.nullable(),
  patient: referredPatientSchema,
  doctorName: z.string(),
  clinicName: z.string(),
  centreName: z.string().nullable(),
  centreType: z.enum(CENTRE_TYPES).nullable(),
  /** Its centre can no longer see it. */
  isUnlinked: z.boolean(),
  /** Nobody has joined its centre yet. */
  hasNoUsers: z.boolean(),
});

const testInput = z.object({
  id: idInput.optional(),
  testType: requiredTextInput(MAX_TEST_NAME_LENGTH),
});
const referralInput = z.object({
  visitId: idInput,
  /** Null for any lab: the test is printed on the visit's sheet, and no centre sees it. */
  centreId: idInput.nullable(),
  note: textInput(1000).default(''),
});

export const placeOrderInput = referralInput.extend(testInput.shape);
export const placeOrdersInput = referralInput.extend({
  tests: z.array(testInput).min(1).max(MAX_TESTS_AT_ONCE),
});

/** A test that is typed counts, whether or not it has been added to the chosen ones. */
export const orderForm = referralInput
  .pick({note: true})
  .extend({tests: z.array(z.string()), typed: textInput(MAX_TEST_NAME_LENGTH)})
  .refine(({tests, typed}) => tests.length > 0 || typed, {
    path: ['typed'],
    error: problem('tests_missing'),
  });

export const changeOrderInput = z.object({status: z.enum(['received', 'cancelled'])});

export const orderQuery = pageQuery.extend({
  /** One status, or several with commas between. */
  status: textInput(100)
    .transform(text => text.split(',').filter(Boolean))
    .pipe(z.array(z.enum(ORDER_STATUSES)))
    .optional(),
  patientId: idInput.optional(),
  /** Part of the patient's name, code or phone. */
  q: textInput(200).optional(),
  /** By `closedAt`, only resulted and cancelled orders are listed. */
  sort: z.enum(['createdAt', 'closedAt']).default('createdAt'),
});

/** A doctor's unseen results, or a centre's open orders and prescriptions. */
export const inboxSchema = z.object({count: z.number()});

export type OrderStatus = (typeof ORDER_STATUSES)[number];
export type Order = z.infer<typeof orderSchema>;
export type PlaceOrdersInput = z.infer<typeof placeOrdersInput>;
export type ChangeOrderInput = z.infer<typeof changeOrderInput>;
export type OrderQuery = z.infer<typeof orderQuery>;
