import * as z from 'zod';

import {idField, textInput} from './common';
import {SEXES} from './patients';

export const IMPORT_KINDS = ['patients', 'medicines'] as const;
export const IMPORT_STATUSES = ['running', 'done', 'failed'] as const;
export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export const MAX_IMPORT_MB = 50;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MB * 1024 ** 2;
export const MAX_IMPORT_ROWS = 500_000;
export const MAX_IMPORT_COLUMNS = 300;
/** How long the server may take to read a file before it gives up. */
export const IMPORT_READ_LIMIT_MS = 110_000;
/** A large file may first wait for another to be read. */
export const IMPORT_ANSWER_LIMIT_MS = 280_000;

/** What a person may say that a column holds. */
export const IMPORT_FIELDS = {
  patients: [
    'name',
    'firstName',
    'middleName',
    'lastName',
    'sex',
    'dob',
    'age',
    'dobOrAge',
    'ageAndSex',
    'phone',
    'address',
    'oldNumber',
    'allergies',
    'conditions',
    'language',
    'lastVisitDate',
    'diedOn',
    'status',
    'goneMark',
  ],
  medicines: [
    'name',
    'composition',
    'form',
    'strength',
    'formulations',
    'defaultDose',
    'defaultFrequency',
    'defaultDays',
    'defaultInstructions',
    'status',
    'goneMark',
    'activeMark',
  ],
} as const;

/** Columns that only our own export has. */
export const EXPORTED_FIELDS = [
  'id',
  'code',
  'dobIsEstimate',
  'allergiesAsked',
  'otherPhones',
  'wantsNotices',
  'createdAt',
] as const;

const columnField = z.enum([
  'ignored',
  ...IMPORT_FIELDS.patients,
  ...IMPORT_FIELDS.medicines,
  ...EXPORTED_FIELDS,
]);

const keyList = textInput(60_000).transform(text => text.split(','));

/** The parts of the form beside the file. Each is worked out from the file when left out. */
export const importInput = z.object({
  dryRun: z.stringbool().optional(),
  /** What each column holds, from left to right, with commas between. */
  columns: textInput(MAX_IMPORT_COLUMNS * 20)
    .transform(text => text.split(','))
    .pipe(z.array(columnField))
    .optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  hasHeadings: z.stringbool().optional(),
  sheet: z.coerce.number<number>().int().min(0).optional(),
  /** Answers about likely duplicates: their keys, with commas between. */
  same: keyList.optional(),
  different: keyList.optional(),
});

const importProblemSchema = z.object({
  row: z.number(),
  code: z.string(),
  message: z.string(),
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  /** The heading and text of the cell at fault. */
  column: z.string().optional(),
  cell: z.string().optional(),
});

const importRecordSchema = z.object({
  name: z.string(),
  sex: z.enum(SEXES).optional(),
  dob: z.string().optional(),
  dobIsEstimate: z.boolean().optional(),
  diedOn: z.string().optional(),
  allergies: z.array(z.string()).optional(),
  conditions: z.array(z.string()).optional(),
  details: z.array(z.string()),
});

const likelyDuplicateSchema = z.object({
  key: z.string(),
  row: z.number(),
  record: importRecordSchema,
  /** An earlier row, or a record that the clinic has. */
  other: importRecordSchema.extend({row: z.number().optional(), code: z.string().optional()}),
  isJoined: z.boolean(),
  isAnswered: z.boolean(),
});

const importPreviewSchema = z.object({
  sheets: z.array(z.object({index: z.number(), name: z.string()})),
  sheet: z.number(),
  hasHeadings: z.boolean(),
  columns: z.array(z.object({heading: z.string(), field: columnField, example: z.string()})),
  /** A date from a column that does not show whether the day or the month comes first. */
  unclearDate: z
    .object({text: z.string(), dayFirst: z.string(), monthFirst: z.string()})
    .nullable(),
  hasShortYears: z.boolean(),
  /** The first few records, as they would be saved. */
  records: z.array(importRecordSchema),
  /** What would change in the first 500 medicines that the file corrects. */
  corrections: z.array(
    z.object({
      name: z.string(),
      changes: z.array(z.object({field: columnField, from: z.string(), to: z.string()})),
    }),
  ),
});

export const importSchema = z.object({
  id: idField,
  kind: z.enum(IMPORT_KINDS),
  dryRun: z.boolean(),
  status: z.enum(IMPORT_STATUSES),
  /** Saved so far. For a dry run, how many would be. */
  created: z.number(),
  toCreate: z.number(),
  skipped: z.number(),
  skippedAs: z.object({known: z.number(), repeated: z.number(), gone: z.number()}),
  /** Known records that the file changes. They count as skipped too. */
  amended: z.number(),
  failed: z.number(),
  /** The first thousand. `GET /imports/:id/failed-rows` has them all. */
  problems: z.array(importProblemSchema),
  likelyDuplicateCount: z.number(),
  /** The first 500. */
  likelyDuplicates: z.array(likelyDuplicateSchema),
  /** Only in the reply to a dry run. */
  preview: importPreviewSchema.optional(),
});

export type ImportKind = (typeof IMPORT_KINDS)[number];
export type DateOrder = (typeof DATE_ORDERS)[number];
export type ColumnField = z.infer<typeof columnField>;
export type ImportInput = z.infer<typeof importInput>;
export type ImportProblem = z.infer<typeof importProblemSchema>;
export type ImportRecord = z.infer<typeof importRecordSchema>;
export type LikelyDuplicate = z.infer<typeof likelyDuplicateSchema>;
export type ImportPreview = z.infer<typeof importPreviewSchema>;
export type Import = z.infer<typeof importSchema>;
