import * as z from 'zod';

import {problem} from '../problems/problems';
import {toAsciiDigits} from '../rules/toAsciiDigits';
import type {doctorHoursSchema} from './clinics';
import {dateInput, idInput} from './common';

const MAX_SITTINGS = 42;

const timeMatching = (pattern: RegExp) =>
  z.string().overwrite(toAsciiDigits).regex(pattern, problem('time_invalid'));

export const timeInput = timeMatching(/^([01]\d|2[0-3]):[0-5]\d$/);

/** A sitting may end at midnight, as `24:00`. */
const endTimeInput = timeMatching(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);

const sittingInput = z
  .object({weekday: z.number().int().min(1).max(7), from: timeInput, to: endTimeInput})
  .refine(({from, to}) => from < to, {path: ['to'], error: problem('sitting_ends_first')});

export type Sitting = z.infer<typeof sittingInput>;

const haveOverlap = (sittings: readonly Sitting[]) =>
  sittings.some((a, index) =>
    sittings.slice(0, index).some(b => a.weekday === b.weekday && a.from < b.to && b.from < a.to),
  );

export const inWeekOrder = (sittings: readonly Sitting[]) =>
  [...sittings].sort((a, b) => a.weekday - b.weekday || a.from.localeCompare(b.from));

export const hoursInput = z.object({
  /** An empty list takes the hours away. */
  weekly: z
    .array(sittingInput)
    .max(MAX_SITTINGS)
    .refine(sittings => !haveOverlap(sittings), problem('sittings_overlap')),
  slotMin: z.number().int().min(2).max(180),
});

export const leaveInput = z
  .object({id: idInput.optional(), from: dateInput, to: dateInput})
  .refine(({from, to}) => from <= to, {path: ['to'], error: problem('leave_ends_first')});

/** `today` is the clinic's date. */
export const leaveForm = (today: string) =>
  leaveInput.refine(({to}) => to >= today, {path: ['to'], error: problem('leave_in_past')});

export type DoctorHours = z.infer<typeof doctorHoursSchema>;
export type HoursInput = z.infer<typeof hoursInput>;
export type LeaveInput = z.infer<typeof leaveInput>;
