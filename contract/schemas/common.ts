import * as z from 'zod';

import {PAGE_LIMIT} from '../pageLimits';
import {problem, type ProblemCode} from '../problems/problems';
import {toAsciiDigits} from '../rules/toAsciiDigits';

const TOO_BIG = {string: 'too_long', array: 'too_many'} as const;
const TOO_SMALL = {string: 'too_short', array: 'too_few'} as const;

const hasLength = (origin: string) => origin === 'string' || origin === 'array';

z.config({
  customError: issue => {
    if (issue.input === undefined || issue.input === null || issue.input === '') {
      return problem('required');
    }
    if (issue.code === 'too_big') {
      return problem(hasLength(issue.origin) ? TOO_BIG[issue.origin] : 'too_high', issue.maximum);
    }
    if (issue.code === 'too_small') {
      return problem(hasLength(issue.origin) ? TOO_SMALL[issue.origin] : 'too_low', issue.minimum);
    }
    return problem('invalid');
  },
});

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const idInput = z.guid().toLowerCase();

export const textInput = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine(text => !UNSTORABLE.test(text), problem('unreadable_text'));

export const requiredTextInput = (maxLength: number) => textInput(maxLength).min(1);

const isPlausibleDate = (date: string) => date >= '1900' && date < '2200';

export const dateInput = z
  .string()
  .overwrite(toAsciiDigits)
  .check(z.iso.date(problem('date_invalid')))
  .refine(isPlausibleDate, problem('date_invalid'));

export const instantInput = z.iso
  .datetime({offset: true, error: problem('date_invalid')})
  .refine(isPlausibleDate, problem('date_invalid'));

export const emailInput = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.email, problem('email_invalid'));

export const idParams = z.object({id: idInput});

export const pageQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(PAGE_LIMIT).default(50),
  cursor: textInput(500).optional(),
});

// Replies pass through their schemas to drop undeclared fields. They come from our own database,
// so these describe the format but do not check it.
export const idField = z.string().meta({format: 'uuid'});
export const dateField = z.string().meta({format: 'date'});
export const instantField = z.string().meta({format: 'date-time'});

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({items: z.array(item), nextCursor: z.string().nullable()});

export const refusalSchema = z.looseObject({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  current: z.unknown().optional(),
});

export type Page<Item> = {items: Item[]; nextCursor: string | null};
export type PageQuery = z.infer<typeof pageQuery>;
export type RefusalBody = z.infer<typeof refusalSchema>;

/** A list that is sent as JSON text, in a query or a form. Pipe it to the list's schema. */
export const jsonListInput = (description: string, notJson: ProblemCode) =>
  z
    .string()
    .meta({description})
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text.trim() || '[]');
      } catch {
        context.addIssue({code: 'custom', message: problem(notJson)});
        return z.NEVER;
      }
    });
