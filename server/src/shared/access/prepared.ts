import {sql, type SQL} from 'drizzle-orm';
import type {QueryResultRow} from 'pg';

import {
  type AnyValues,
  byShape,
  type Params,
  type Preparable,
  preparedUnscoped,
  rawRows,
} from '../database/statements';
import type {Access} from './access';
import {type AccessScope, createScope} from './accessScope';

const ACCESS_PARAMS = {
  clinicId: sql.placeholder('scopeClinicId'),
  ownerId: sql.placeholder('scopeOwnerId'),
};

/** A scoped query that is built and planned once. Use it only where a benchmark shows the gain. */
export const prepared = <Result, Values extends AnyValues>(
  build: (scope: AccessScope, params: Params<Values>) => Preparable<Result>,
) => {
  const statementFor = byShape((level: Access['level']) =>
    preparedUnscoped((db, params: Params<Values>) =>
      build(createScope(db, {level, ...ACCESS_PARAMS}), params),
    ),
  );
  return ({unscopedDb, access}: AccessScope, values: Values) =>
    statementFor(access.level)(
      unscopedDb,
      Object.assign({}, values, {scopeClinicId: access.clinicId, scopeOwnerId: access.ownerId}),
    );
};

/** Like `prepared`, for hand-written SQL, which must put `scope.covers` on each table it reads. */
export const preparedSql = <Row extends QueryResultRow, Values extends AnyValues>(
  build: (scope: AccessScope, params: Params<Values>) => SQL,
) =>
  prepared((scope, params: Params<Values>) => rawRows<Row>(scope.unscopedDb, build(scope, params)));
