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
import {directionsSchema, QUANTITY_UNITS, quantitySchema} from './directions';
import {LANGUAGES} from './languages';
import {SEXES} from './patients';

export const PRESCRIPTION_STATUSES = ['draft', 'sent', 'dispensed', 'cancelled'] as const;
export const WARNING_KINDS = [
  'allergy',
  'interaction',
  'duplicate',
  'age',
  'dose',
  'route',
  'pregnancy',
  'condition',
  'result',
  'stopped',
  'withheld',
] as const;

export const MAX_PRESCRIPTION_ITEMS = 50;
export const MAX_COURSE_DAYS = 365;
export const OLD_PRESCRIPTION_DAYS = 30;
const MAX_DOSE_LENGTH = 200;

export const prescriptionItemSchema = z.object({
  medicineId: idField,
  name: z.string(),
  dose: z.string(),
  frequency: z.string(),
  days: z.number(),
  instructions: z.string(),
  /** The doctor's own figure, in place of the one that the directions give. */
  quantityOverride: quantitySchema.optional(),
  /** Whether it is taken until it is stopped. Left out, that follows the catalogue. */
  isLongTerm: z.boolean().optional(),
  /** Given in the clinic, so no pharmacy dispenses it. */
  isGivenHere: z.boolean().optional(),
  /** These two are of one dose given here, so a copy of the item leaves them out. */
  batchNumber: z.string().optional(),
  nextDoseOn: dateField.optional(),
});

/** What Finalise adds to an item. Every later reader uses these, and none reads the text again. */
const printedSchema = z.object({
  genericName: z.string().nullable(),
  /** Null if the text was not read wholly. It is then printed as typed, in both languages. */
  directions: directionsSchema.nullable(),
  wording: z.record(z.enum(LANGUAGES), z.string()),
  quantity: quantitySchema.nullable(),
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

/** A medicine that the patient was taking, and the item that takes its place. */
const supersededSchema = z.object({
  medicineId: idField,
  name: z.string(),
  byMedicineId: idField,
  /** It is taken again when that item's course ends. */
  isInterrupted: z.boolean(),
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
    /** A child's recent weight. */
    weightKg: z.number().optional(),
  }),
  prescriber: z.object({
    name: z.string(),
    qualification: z.string(),
    registrationNumber: z.string(),
    signatureId: idField.nullish(),
  }),
  clinic: z.object({
    name: z.string(),
    address: z.string(),
    phone: z.string().nullable(),
    logoId: idField.nullish(),
  }),
  pharmacyName: z.string().nullable(),
  /** Never given to a pharmacy. Releases up to 1.1.0 did not record it. */
  superseded: z.array(supersededSchema).optional(),
});

/** What a reply shows of them: no more of the patient than a pharmacy may see. */
const signedSummarySchema = signedDetailsSchema.extend({
  patient: signedDetailsSchema.shape.patient
    .pick({
      name: true,
      code: true,
      sex: true,
      phone: true,
      allergies: true,
      allergiesAsked: true,
      weightKg: true,
    })
    .extend({
      age: z.object({
        count: z.number(),
        unit: z.enum(['years', 'months', 'days']),
        isEstimate: z.boolean(),
      }),
    }),
});

const lateWarningSchema = warningSchema.extend({
  /** The pharmacy acknowledged it, and handed the medicine over. */
  isAcknowledged: z.boolean(),
});

const uncheckedHandoverSchema = z.object({
  medicineIds: z.array(idField),
  /** What would have stopped the pharmacy, had it been able to ask. */
  conflict: z.enum(['cancelled', 'dispensed', 'warning']),
  at: instantField,
});

export const prescriptionSchema = z.object({
  id: idField,
  clinicId: idField,
  visitId: idField,
  patientId: idField,
  doctorId: idField,
  pharmacyId: idField.nullable(),
  /** A draft's items have only what was typed. */
  items: z.array(prescriptionItemSchema.extend(printedSchema.partial().shape)),
  status: z.enum(PRESCRIPTION_STATUSES),
  /** Null on a draft. */
  signed: signedSummarySchema.nullable(),
  confirmedWarnings: z.array(warningSchema),
  /** The warnings that stopped Finalise, on a draft that is therefore not sent. */
  heldWarnings: z.array(warningSchema),
  /** The groups that a draft was built from. */
  groupIds: z.array(idField).optional(),
  /** Blocking warnings that arose after sending, and that no doctor has confirmed. */
  lateWarnings: z.array(lateWarningSchema),
  /** The allergies among those. */
  lateAllergies: z.array(z.object({medicineId: idField, allergy: z.string()})),
  /** The patient as the record has them now. These two are given to a pharmacy. */
  currentPatient: signedSummarySchema.shape.patient.optional(),
  currentAllergies: z.array(z.string()).optional(),
  /** The medicines that the pharmacy could not supply. */
  notSupplied: z.array(idField),
  /** Medicines that the pharmacy handed over while it had no connection, and should not have. */
  uncheckedHandovers: z.array(uncheckedHandoverSchema),
  /** It was sent more than 30 days ago. */
  isOld: z.boolean(),
  /** Why the pharmacy cannot see a prescription that waits for it. */
  isUnlinked: z.boolean(),
  hasNoUsers: z.boolean(),
  createdAt: instantField,
  sentAt: instantField.nullable(),
  /** When it was dispensed or cancelled. */
  closedAt: instantField.nullable(),
});

export const typedDirectionsInput = z.object({
  dose: requiredTextInput(MAX_DOSE_LENGTH),
  frequency: textInput(1000).default(''),
  days: z.number().int().min(1).max(MAX_COURSE_DAYS),
  instructions: textInput(500).default(''),
});

export const ownDefaultInput = typedDirectionsInput.extend({isGivenHere: z.boolean().optional()});

export const itemInput = ownDefaultInput.extend({
  medicineId: idInput,
  name: requiredTextInput(300),
  quantityOverride: z
    .object({amount: z.number().positive().max(100_000), unit: z.enum(QUANTITY_UNITS)})
    .optional(),
  isLongTerm: z.boolean().optional(),
});

export const patientItemInput = itemInput.extend({
  batchNumber: textInput(40).optional(),
  nextDoseOn: dateInput.optional(),
});

const draftItemInput = patientItemInput
  .extend({dose: textInput(MAX_DOSE_LENGTH)})
  .refine(item => item.isGivenHere || !(item.batchNumber || item.nextDoseOn), {
    path: ['isGivenHere'],
    error: problem('required'),
  });

const warningKeysInput = z.array(requiredTextInput(100)).max(2000);
const idsInput = z.array(idInput).max(MAX_PRESCRIPTION_ITEMS);

export const savePrescriptionInput = z
  .object({
    id: idInput.optional(),
    visitId: idInput,
    status: z.enum(['draft', 'sent']),
    items: z.array(draftItemInput).max(MAX_PRESCRIPTION_ITEMS),
    /** Null means no pharmacy. Left out, it is the doctor's default. */
    pharmacyId: idInput.nullish(),
    confirmedWarnings: warningKeysInput.default([]),
    /** Undispensed prescriptions of these medicines. Each is cancelled, and its other items reissued. */
    replaces: idsInput.optional(),
    /** The groups that it was built from, to offer them first for the same diagnosis. */
    groupIds: idsInput.default([]),
  })
  .superRefine(({status, items}, context) => {
    if (status === 'draft') {
      return;
    }
    if (items.length === 0) {
      context.addIssue({code: 'custom', path: ['items'], message: problem('prescription_empty')});
    }
    const index = items.findIndex(item => item.dose === '');
    if (index >= 0) {
      context.addIssue({
        code: 'custom',
        path: ['items', index, 'dose'],
        message: problem('dose_missing'),
      });
    }
  });

export const changePrescriptionInput = z
  .object({
    status: z.enum(['dispensed', 'cancelled']).optional(),
    /** With `cancelled`: what was given here is issued again, in its own visit and with its own date. */
    keepsGivenHere: z.boolean().optional(),
    /** Medicines that the pharmacy cannot supply. They join those already marked. */
    notSupplied: idsInput.optional(),
    /** Takes that mark off. On a dispensed prescription, this hands them over. */
    supplied: idsInput.optional(),
    /** The keys of the late warnings on whatever is handed over. */
    acknowledgedWarnings: warningKeysInput.optional(),
  })
  .refine(change => change.status ?? change.notSupplied ?? change.supplied, {
    path: ['status'],
    error: problem('required'),
  });

export const handoverInput = z.object({
  medicineIds: idsInput.min(1),
  /** The `Idempotency-Key` of the request that went unanswered. If that was applied, this is not. */
  unansweredKey: requiredTextInput(200).optional(),
});

export const prescriptionQuery = pageQuery.extend({
  patientId: idInput.optional(),
  /** One status, or several with commas between. Drafts are listed only for `draft` alone. */
  status: textInput(100)
    .transform(text => text.split(','))
    .pipe(z.array(z.enum(PRESCRIPTION_STATUSES)))
    .optional(),
  /** Part of the patient's name, code or phone. */
  q: textInput(200).optional(),
});

export type PrescriptionItem = z.infer<typeof prescriptionItemSchema>;
export type PrintedItem = PrescriptionItem & z.infer<typeof printedSchema>;
export type TypedDirections = z.infer<typeof typedDirectionsInput>;
export type Warning = z.infer<typeof warningSchema>;
export type LateWarning = z.infer<typeof lateWarningSchema>;
export type UncheckedHandover = z.infer<typeof uncheckedHandoverSchema>;
export type Superseded = z.infer<typeof supersededSchema>;
export type SignedDetails = z.infer<typeof signedDetailsSchema>;
export type Prescription = z.infer<typeof prescriptionSchema>;
export type SavePrescriptionInput = z.infer<typeof savePrescriptionInput>;
export type ChangePrescriptionInput = z.infer<typeof changePrescriptionInput>;
export type HandoverInput = z.infer<typeof handoverInput>;
export type PrescriptionQuery = z.infer<typeof prescriptionQuery>;
