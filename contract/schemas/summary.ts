import * as z from 'zod';

import {dateField, dateInput, idField} from './common';

export const SUMMARY_PERIODS = ['day', 'month'] as const;

export const summaryQuery = z.object({
  period: z.enum(SUMMARY_PERIODS).default('day'),
  /** Any day in the period. Today by default. */
  date: dateInput.optional(),
});

/** The minutes are medians, and null where nothing was measured. */
const figuresSchema = z.object({
  seen: z.number(),
  waitMin: z.number().nullable(),
  longestWaitMin: z.number().nullable(),
  consultMin: z.number().nullable(),
  /** Tokens that ended as seen or as a no-show. */
  tokens: z.number(),
  noShows: z.number(),
  followUpsDue: z.number(),
  followUpsKept: z.number(),
  results: z.number(),
  turnaroundMin: z.number().nullable(),
  /** Payments less refunds, in the currency's smallest unit. */
  takings: z.number(),
  receipts: z.number(),
});

export const summarySchema = z.object({
  period: z.enum(SUMMARY_PERIODS),
  from: dateField,
  to: dateField,
  total: figuresSchema,
  /** The same weekday a week earlier, or the month before. */
  earlier: figuresSchema.extend({from: dateField}),
  /** A day's hours, or a month's days. */
  slots: z.array(figuresSchema.extend({date: dateField, hour: z.number().nullable()})),
  doctors: z.array(figuresSchema.extend({id: idField, displayName: z.string()})),
});

export type SummaryPeriod = (typeof SUMMARY_PERIODS)[number];
export type SummaryQuery = z.infer<typeof summaryQuery>;
export type Figures = z.infer<typeof figuresSchema>;
export type Summary = z.infer<typeof summarySchema>;
export type SummarySlot = Summary['slots'][number];
