import {fillPlaceholders, type Placeholder, sql, type SQL} from 'drizzle-orm';
import type {QueryConfig, QueryResultRow} from 'pg';

import {type Database, dialect} from './connect';

export type AnyValues = Record<string, unknown>;

/** A placeholder for each value that a prepared statement takes. */
export type Params<Values> = {[Name in keyof Values]-?: Placeholder};

type Statement<Result> = {execute: (values: AnyValues) => Promise<Result>};
export type Preparable<Result> = {prepare: (name: string) => Statement<Result>};

let statementCount = 0;
const nextName = () => `turnwell_${++statementCount}`;

const placeholders = <Values>() =>
  new Proxy({}, {get: (_target, name: string) => sql.placeholder(name)}) as Params<Values>;

/** Builds and plans a query once for each connection. For a clinic's rows, use `prepared`. */
export const preparedUnscoped = <Result, Values extends AnyValues>(
  build: (db: Database, params: Params<Values>) => Preparable<Result>,
) => {
  const name = nextName();
  const statements = new WeakMap<Database, Statement<Result>>();
  const execute = (db: Database, values: Values) => {
    const statement = statements.get(db) ?? build(db, placeholders()).prepare(name);
    statements.set(db, statement);
    return statement.execute(values);
  };
  return (db: Database, values: Values) =>
    db.$client.withConnection?.(own => execute(own, values)) ?? execute(db, values);
};

/** A prepared statement as the driver takes it, to be pipelined with others. */
export const preparedText = <Values extends AnyValues>(
  build: (params: Params<Values>) => SQL,
  name = nextName(),
) => {
  const {sql: text, params} = dialect.sqlToQuery(build(placeholders()));
  return (values: Values): QueryConfig => ({name, text, values: fillPlaceholders(params, values)});
};

/** Hand-written SQL. Rows come as the driver makes them, without Drizzle's mapping. */
export const rawRows = <Row extends QueryResultRow>(
  db: Database,
  statement: SQL,
): Preparable<Row[]> => ({
  prepare: name => {
    const withValues = preparedText(() => statement, name);
    return {
      execute: async values => (await db.$client.query<Row>(withValues(values))).rows,
    };
  },
});

/** One statement for each shape of a query. Shapes must be few, so values go in parameters. */
export const byShape = <Shape, Run>(prepare: (shape: Shape) => Run) => {
  const statements = new Map<string, Run>();
  return (shape: Shape) => {
    const key = JSON.stringify(shape);
    const statement = statements.get(key) ?? prepare(shape);
    statements.set(key, statement);
    return statement;
  };
};
