import {type Column, fillPlaceholders, inArray, type SQL, sql, type SQLWrapper} from 'drizzle-orm';
import {PgDialect} from 'drizzle-orm/pg-core';
import type {QueryConfig, QueryResultRow} from 'pg';

import type {Database} from './connect';

export type Values = Record<string, unknown>;
type Statement<Result> = {execute: (values: Values) => Promise<Result>};
export type Preparable<Result> = {prepare: (name: string) => Statement<Result>};

const dialect = new PgDialect({casing: 'snake_case'});

let statementCount = 0;
const nextName = () => `turnwell_untyped_${++statementCount}`;

/** A value that a prepared statement is given each time it runs. */
export const given = (name: string) => sql`${sql.placeholder(name)}`;

/** Behind a sub-select a value cannot sway the plan, so PostgreSQL stops planning each run anew. */
export const unseen = (name: string, type: string) =>
  sql`(select ${given(name)}::${sql.raw(type)})::${sql.raw(type)}`;

/** Written into the statement, so that a prepared plan can use an index on just these values. */
export const isOneOf = (column: Column, values: readonly string[]) =>
  inArray(column, values).inlineParams();

/** Builds and plans a query once, and runs it inside or outside a transaction. */
export const prepared = <Result>(build: (db: Database) => Preparable<Result>) => {
  const name = nextName();
  const statements = new WeakMap<Database, Statement<Result>>();
  return (db: Database, values: Values = {}) => {
    const statement = statements.get(db) ?? build(db).prepare(name);
    statements.set(db, statement);
    return statement.execute(values);
  };
};

/** Turns values into a prepared statement that is ready to send. */
export const preparedText = (statement: SQL, name = nextName()) => {
  const {sql: text, params} = dialect.sqlToQuery(statement);
  return (values: Values): QueryConfig => ({name, text, values: fillPlaceholders(params, values)});
};

/** Like `prepared`, for a statement that the query builder cannot express. */
export const preparedSql = <Row extends QueryResultRow>(statement: SQL, name?: string) => {
  const withValues = preparedText(statement, name);
  return async (db: Database, values: Values = {}) =>
    (await db.$client.query<Row>(withValues(values))).rows;
};

/** A statement for each shape that a query takes. Shapes must be few: values are `given`. */
export const byShape = <Shape, Run>(prepare: (shape: Shape) => Run) => {
  const statements = new Map<string, Run>();
  return (shape: Shape) => {
    const key = JSON.stringify(shape);
    const statement = statements.get(key) ?? prepare(shape);
    statements.set(key, statement);
    return statement;
  };
};

/** Rows as the driver makes them. Drizzle's own mapping costs more than a hot query does. */
export const rowsOf = <Row extends QueryResultRow>(
  db: Database,
  statement: SQL,
): Preparable<Row[]> => ({
  prepare: name => {
    const run = preparedSql<Row>(statement, name);
    return {execute: values => run(db, values)};
  },
});

/** A select list that gives each field its key's name. */
export const selection = (fields: Record<string, SQLWrapper>) =>
  sql.join(
    Object.entries(fields).map(([key, value]) => sql`${value} as ${sql.identifier(key)}`),
    sql`, `,
  );

/** The fields as one nested object. Not for instants, which JSON writes in another form. */
export const nested = (fields: Record<string, SQLWrapper>) =>
  sql`(select to_json(nested) from (select ${selection(fields)}) nested)`;
