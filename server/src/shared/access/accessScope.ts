import assert from 'node:assert';
import {and, getTableColumns, sql, type SQL} from 'drizzle-orm';
import type {
  AnyPgColumn,
  PgInsertValue,
  PgSelectBase,
  PgSelectWithout,
  PgTable,
  PgUpdateSetSource,
  SelectedFields,
} from 'drizzle-orm/pg-core';
import pg from 'pg';

import {patients} from '../../features/patients/tables';
import type {Database} from '../database/connect';
import {foundOrDenied} from '../refusals/Refusal';
import {type Access, isAccessible, type Owners} from './access';

export type ClinicTable = PgTable & {clinicId: AnyPgColumn};

/** A table, or a kind of record whose owner columns have other names. */
type Source<Table extends ClinicTable = ClinicTable> =
  Table | {table: Table; owners?: Partial<Owners>};

/** A row's ID, or a condition. Undefined matches nothing. */
type Target = string | SQL | undefined;

type NewRow<Table extends PgTable> = Omit<PgInsertValue<Table>, 'clinicId'>;
type Columns<Table extends PgTable> = Table['_']['columns'];
type Query<Table extends PgTable, Fields extends SelectedFields> = PgSelectBase<
  Table['_']['name'],
  NoInfer<Fields>,
  'partial'
>;

const tableOf = <Table extends ClinicTable>(source: Source<Table>) =>
  ('table' in source ? source.table : source) as Table;

const ownersOf = (source: Source | Owners): Owners =>
  'table' in source ? {...source.table, ...source.owners} : source;

const toCondition = (source: Source, target: Target = sql`false`) =>
  typeof target === 'string' ? sql`${tableOf(source)}.id = ${target}` : target;

/** As a condition of a write, it locks the row's patient before the row, as the lock order asks. */
export const lockPatientOf = ({clinicId, patientId}: Owners) =>
  patientId &&
  sql`(select true from ${patients} owner
    where owner.id = ${patientId} and owner.clinic_id = ${clinicId} for key share)`;

/** Queries that see only the rows that `access` allows. */
export const createScope = (db: Database, access: Access) => {
  const isInTransaction = db.$client instanceof pg.Client;

  /** The scope as a condition, for a join or hand-written SQL. */
  const covers = (source: Source | Owners) => isAccessible(access, ownersOf(source));

  // The brackets keep an `or` in hand-written SQL from escaping the scope.
  const within = (source: Source, where?: SQL) => and(covers(source), where && sql`(${where})`);

  const changing = (source: Source, target: Target) => {
    // History learns who made a change from its transaction.
    assert(isInTransaction, 'A change needs a transaction');
    return within(source, toCondition(source, target));
  };

  /** Joins, ordering and limits can follow; a second `where` cannot. */
  const select = <Table extends ClinicTable, Fields extends SelectedFields = Columns<Table>>(
    source: Source<Table>,
    where?: SQL,
    fields = getTableColumns<PgTable>(tableOf(source)) as Fields,
  ) => {
    const query = db
      .select<SelectedFields>(fields)
      .from<PgTable>(tableOf(source))
      .where(within(source, where));
    return query as unknown as PgSelectWithout<Query<Table, Fields>, false, 'where'>;
  };

  return {
    access,
    unscopedDb: db,
    isInTransaction,
    covers,
    select,
    /** The row, or a 403. */
    find: async <Table extends ClinicTable>(source: Source<Table>, target: Target) =>
      foundOrDenied<Table['$inferSelect']>(
        await select<ClinicTable>(source, toCondition(source, target)),
      ),
    /** Like `find`, and locks the row and its patient until the transaction ends. */
    lock: async <Table extends ClinicTable>(source: Source<Table>, target: Target) => {
      const where = and(changing(source, target), lockPatientOf(ownersOf(source)));
      const query = db.select().from<PgTable>(tableOf(source)).where(where);
      return foundOrDenied<Table['$inferSelect']>(await query.for('no key update'));
    },
    count: (source: Source, where?: SQL) => db.$count(tableOf(source), within(source, where)),
    insert: <Table extends ClinicTable>(table: Table, ...rows: NewRow<Table>[]) => {
      const values = rows.map(row => ({...row, clinicId: access.clinicId}) as PgInsertValue<Table>);
      return db.insert(table).values(values);
    },
    update: <Table extends ClinicTable>(
      source: Source<Table>,
      target: Target,
      changes: PgUpdateSetSource<Table>,
    ) => db.update(tableOf(source)).set(changes).where(changing(source, target)),
    delete: <Table extends ClinicTable>(source: Source<Table>, target: Target) =>
      db.delete(tableOf(source)).where(changing(source, target)),
  };
};

export type AccessScope = ReturnType<typeof createScope>;

/** A whole clinic's rows, whoever the caller is: for jobs, and for effects on other people's rows. */
export const clinicScope = ({unscopedDb}: {unscopedDb: Database}, clinicId: string) =>
  createScope(unscopedDb, {level: 'clinic', clinicId});
