import {fillPlaceholders, type SQL, sql} from 'drizzle-orm';
import {PgDialect} from 'drizzle-orm/pg-core';
import type {QueryConfig, QueryResultRow} from 'pg';

import type {Database} from './connect';

export type Values = Record<string, unknown>;
type Statement<Result> = {execute: (values: Values) => Promise<Result>};
export type Preparable<Result> = {prepare: (name: string) => Statement<Result>};

const dialect = new PgDialect({casing: 'snake_case'});

let statementCount = 0;
const nextName = () => `turnwell_${++statementCount}`;

/** A value that a prepared statement is given each time it runs. */
export const given = (name: string) => sql`${sql.placeholder(name)}`;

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
export const preparedText = (statement: SQL) => {
  const name = nextName();
  const {sql: text, params} = dialect.sqlToQuery(statement);
  return (values: Values): QueryConfig => ({name, text, values: fillPlaceholders(params, values)});
};

/** Like `prepared`, for a statement that the query builder cannot express. */
export const preparedSql = <Row extends QueryResultRow>(statement: SQL) => {
  const withValues = preparedText(statement);
  return async (db: Database, values: Values = {}) =>
    (await db.$client.query<Row>(withValues(values))).rows;
};
