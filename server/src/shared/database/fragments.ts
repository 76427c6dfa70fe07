import {type Column, inArray, sql, type SQLWrapper} from 'drizzle-orm';

/** Hides a parameter from the planner, so that PostgreSQL reuses one plan for every value. */
export const opaque = (param: SQLWrapper, type: string) =>
  sql`(select ${param}::${sql.raw(type)})::${sql.raw(type)}`;

/** For a recent day. PostgreSQL takes a range with two ends to be short, and so reads it from the index. */
export const isOnOrAfter = (date: SQLWrapper, day: SQLWrapper) =>
  sql`${date} between ${opaque(day, 'date')} and 'infinity'`;

/** Inlines the values, so that a prepared plan can use a partial index on them. */
export const isOneOf = (column: Column, values: readonly string[]) =>
  inArray(column, values).inlineParams();

/** A select list that names each field by its key. */
export const selection = (fields: Record<string, SQLWrapper>) =>
  sql.join(
    Object.entries(fields).map(([key, value]) => sql`${value} as ${sql.identifier(key)}`),
    sql`, `,
  );

/** The fields as one JSON object. Not for instants, which JSON formats differently. */
export const nested = (fields: Record<string, SQLWrapper>) =>
  sql`(select to_json(nested) from (select ${selection(fields)}) nested)`;

/** A query's rows as one JSON list. */
export const jsonList = (query: SQLWrapper) =>
  sql`to_json(array(select found from (${query}) found))`;

/** An instant as the API writes it, for use inside JSON. */
export const isoText = (column: SQLWrapper) =>
  sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
