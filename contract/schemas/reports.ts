import * as z from 'zod';

import {problem} from '../problems/problems';
import {idField, idInput, instantField, pageQuery, requiredTextInput, textInput} from './common';
import {answeredOrderInput, reportValuesShape} from './labValues';

export const REPORT_FILE_TYPES = ['application/pdf', 'image/jpeg', 'image/png'] as const;
export const MAX_REPORT_MB = 20;
export const MAX_REPORT_BYTES = MAX_REPORT_MB * 1024 ** 2;

export const reportSchema = z.object({
  id: idField,
  clinicId: idField,
  patientId: idField,
  orderId: idField.nullable(),
  /** Null on a report that the patient brought from elsewhere. */
  centreId: idField.nullable(),
  title: z.string(),
  summary: z.string(),
  isUrgent: z.boolean(),
  seenByDoctor: z.boolean(),
  fileUrl: z.string(),
  fileName: z.string(),
  fileType: z.enum(REPORT_FILE_TYPES),
  fileSize: z.number(),
  /** A PDF that may need a password, so fetching it does not make it seen. */
  isEncrypted: z.boolean(),
  resultedAt: instantField,
  withdrawnAt: instantField.nullable(),
  withdrawalReason: z.string().nullable(),
  patientName: z.string(),
  centreName: z.string().nullable(),
});

export const resultInput = z.object({
  id: idInput.optional(),
  summary: requiredTextInput(4000),
  isUrgent: z.stringbool().default(false),
  /** The code on the report. If it is not the order's patient's, the upload is refused. */
  patientCode: requiredTextInput(40).optional(),
  ...reportValuesShape,
});

export const resultForm = resultInput.pick({summary: true}).extend({
  isUrgent: z.boolean(),
  isPatientConfirmed: z.boolean().refine(Boolean, problem('patient_unconfirmed')),
});

export const outsideReportForm = z.object({
  id: idInput.optional(),
  patientId: idInput,
  title: requiredTextInput(200),
  summary: textInput(4000).default(''),
});

export const outsideReportInput = outsideReportForm.extend({
  ...reportValuesShape,
  orderId: answeredOrderInput,
});

export const withdrawalInput = z.object({reason: requiredTextInput(500)});

export const reportQuery = pageQuery.extend({
  patientId: idInput.optional(),
  orderId: idInput.optional(),
});

export type ReportFileType = (typeof REPORT_FILE_TYPES)[number];
export type Report = z.infer<typeof reportSchema>;
export type ResultInput = z.infer<typeof resultInput>;
export type OutsideReportInput = z.infer<typeof outsideReportInput>;
export type ReportQuery = z.infer<typeof reportQuery>;
