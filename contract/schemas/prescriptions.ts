import * as z from 'zod';

import {dateField, idField, instantField} from './common';
import {LANGUAGES, SEXES} from './patients';

export const PRESCRIPTION_STATUSES = ['draft', 'sent', 'dispensed', 'cancelled'] as const;
export const WARNING_KINDS = ['allergy', 'interaction', 'duplicate', 'age', 'dose'] as const;

export const prescriptionItemSchema = z.object({
  medicineId: idField,
  name: z.string(),
  dose: z.string(),
  frequency: z.string(),
  days: z.number(),
  instructions: z.string(),
});

export const warningSchema = z.object({
  key: z.string(),
  kind: z.enum(WARNING_KINDS),
  message: z.string(),
  medicineIds: z.array(idField),
  /** With `values`, lets the app word the warning in its own language. */
  rule: z.string(),
  values: z.record(z.string(), z.string()),
});

/** The patient, prescriber and clinic as they were when the prescription was sent. */
export const signedDetailsSchema = z.object({
  date: dateField,
  patient: z.object({
    name: z.string(),
    code: z.string(),
    dob: dateField,
    dobIsEstimate: z.boolean(),
    sex: z.enum(SEXES),
    phone: z.string().nullable(),
    address: z.string(),
    language: z.enum(LANGUAGES),
    allergies: z.array(z.string()),
    allergiesAsked: z.boolean(),
  }),
  prescriber: z.object({
    name: z.string(),
    qualification: z.string(),
    registrationNumber: z.string(),
  }),
  clinic: z.object({name: z.string(), address: z.string(), phone: z.string().nullable()}),
  pharmacyName: z.string().nullable(),
});

export const prescriptionSchema = z.object({
  id: idField,
  visitId: idField,
  patientId: idField,
  doctorId: idField,
  pharmacyId: idField.nullable(),
  items: z.array(prescriptionItemSchema),
  status: z.enum(PRESCRIPTION_STATUSES),
  confirmedWarnings: z.array(warningSchema),
  /** The medicines that the pharmacy could not supply. */
  notSupplied: z.array(idField),
  createdAt: instantField,
  sentAt: instantField.nullable(),
});

export type PrescriptionItem = z.infer<typeof prescriptionItemSchema>;
export type Warning = z.infer<typeof warningSchema>;
export type SignedDetails = z.infer<typeof signedDetailsSchema>;
export type Prescription = z.infer<typeof prescriptionSchema>;
