import * as z from 'zod';

import {dateField, idField} from './common';

export const PAPERS = ['a4', 'a5'] as const;
export const MAX_PICTURE_BYTES = 10 * 1024 * 1024;
/** Together they still leave room for the longest medicine on A5. */
export const MAX_MARGINS = {topMm: 80, bottomMm: 50, leftMm: 50};

const margin = (most: number) => z.number().int().min(0).max(most);

/** What to leave blank on paper that has a letterhead printed on it. */
export const marginsSchema = z.object({
  topMm: margin(MAX_MARGINS.topMm),
  bottomMm: margin(MAX_MARGINS.bottomMm),
  leftMm: margin(MAX_MARGINS.leftMm),
});

export const paperFields = {
  paper: z.enum(PAPERS),
  /** Null prints the clinic's header on plain paper. */
  letterhead: marginsSchema.nullable(),
};

export const pdfQuery = z.object({
  /** `print` leaves room for the doctor's letterhead, if they have one, in place of the header. */
  use: z.enum(['share', 'print']).default('share'),
});

/** A logo or a signature. `jpeg` is in base64. */
export const pictureSchema = z.object({id: idField, jpeg: z.string()});

export const listedSheetSchema = z.object({
  /** The visit's. */
  id: idField,
  patientId: idField,
  date: dateField,
  doctorName: z.string(),
  /** Empty unless it is on the sheet. */
  diagnosis: z.string(),
});

export type Paper = (typeof PAPERS)[number];
export type Margins = z.infer<typeof marginsSchema>;
export type PdfUse = z.infer<typeof pdfQuery>['use'];
