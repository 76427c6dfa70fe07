import {sql, type SQLWrapper} from 'drizzle-orm';
import * as z from 'zod';

import {idInput, instantInput, type Page} from '../../../../contract/schemas/common';
import {Refusal} from '../refusals/Refusal';
import type {Params} from './statements';

const SEPARATOR = '|';
const instantAndId = z.tuple([instantInput, idInput]);
const BEFORE_EVERYTHING = ['9999-01-01T00:00:00Z', 'ffffffff-ffff-ffff-ffff-ffffffffffff'] as const;

/** The sort values of the last row of the previous page, or null on the first page. */
export const readCursor = <Schema extends z.ZodType>(
  cursor: string | undefined,
  schema: Schema,
) => {
  if (!cursor) {
    return null;
  }
  const result = schema.safeParse(Buffer.from(cursor, 'base64url').toString().split(SEPARATOR));
  if (!result.success) {
    throw new Refusal(400, 'cursor_invalid', {field: 'cursor'});
  }
  return result.data;
};

/** Values for a newest-first page: `(at, id) < (cursorAt, cursorId)`, limited to `fetchCount`. */
export const newestFirst = ({cursor, limit}: {cursor?: string; limit: number}) => {
  const [cursorAt, cursorId] = readCursor(cursor, instantAndId) ?? BEFORE_EVERYTHING;
  return {cursorAt, cursorId, fetchCount: limit + 1};
};

export type PageValues = ReturnType<typeof newestFirst>;

export const isPastCursor = (
  at: SQLWrapper,
  id: SQLWrapper,
  {cursorAt, cursorId}: PageValues | Params<PageValues>,
) => sql`(${at}, ${id}) < (${cursorAt}, ${cursorId})`;

/** Takes one row more than the limit, which shows whether another page follows. */
export const toPage = <Row>(
  rows: Row[],
  limit: number,
  sortValuesOf: (row: Row) => (string | number)[],
): Page<Row> => {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(sortValuesOf(last).join(SEPARATOR)).toString('base64url') : null,
  };
};
