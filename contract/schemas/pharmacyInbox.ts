import * as z from 'zod';

import {instantField, pageQuery} from './common';
import {INBOX_VIEWS} from './inboxFilters';
import {prescriptionQuery, prescriptionSchema, signedDetailsSchema} from './prescriptions';

/** A prescription without clinical content: no medicine, allergy or warning. */
export const inboxPrescriptionSchema = prescriptionSchema
  .pick({id: true, status: true, closedAt: true, isOld: true})
  .extend({
    sentAt: instantField,
    patient: signedDetailsSchema.shape.patient.pick({name: true, code: true, phone: true}),
    /** The patient's name when it was sent. */
    signedName: z.string(),
    clinicName: z.string(),
    doctorName: z.string(),
    itemCount: z.number(),
    notSuppliedCount: z.number(),
    hasWarnings: z.boolean(),
    /** Changes whenever the prescription may read differently. */
    version: z.string(),
  });

export const inboxPrescriptionQuery = pageQuery.extend({
  /** Those that wait, by when they were sent; or the rest, by when they were closed. */
  view: z.enum(INBOX_VIEWS).default('incoming'),
  q: prescriptionQuery.shape.q,
});

export type InboxView = (typeof INBOX_VIEWS)[number];
export type InboxPrescription = z.infer<typeof inboxPrescriptionSchema>;
export type InboxPrescriptionQuery = z.infer<typeof inboxPrescriptionQuery>;
