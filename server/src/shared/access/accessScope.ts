import {and, getTableColumns, is, sql, type SQL} from 'drizzle-orm';
import {
  type AnyPgColumn,
  type PgInsertValue,
  type PgSelectBase,
  type PgSelectWithout,
  PgTable,
  type PgUpdateSetSource,
  type SelectedFields,
} from 'drizzle-orm/pg-core';
import pg from 'pg';

import {patients} from '../../features/patients/tables';
import type {Database} from '../database/connect';
import {type Access, isAccessible, type Owners} from './access';

export type ClinicTable = PgTable & {clinicId: AnyPgColumn};

/** A table, or a kind of record whose owner columns have other names. */
type Source<Table extends ClinicTable> = Table | {table: Table; owners?: Partial<Owners>};

const tableOf = <Table extends ClinicTable>(source: Source<Table>) =>
  (is(source, PgTable) ? source : source.table) as Table;

const ownersOf = (source: Source<ClinicTable> | Owners): Owners =>
  'table' in source ? {...source.table, ...source.owners} : source;

/** As a condition of a write, it locks the row's patient before the row, as the lock order asks. */
export const lockPatientOf = ({clinicId, patientId}: Owners) =>
  patientId &&
  sql`(select true from ${patients} owner
    where owner.id = ${patientId} and owner.clinic_id = ${clinicId} for key share)`;

/** Queries that see only the rows that `access` allows. Joins and ordering can follow each. */
export const createScope = (db: Database, access: Access) => {
  const isInTransaction = !(db.$client instanceof pg.Pool);

  /** The scope as a condition, for a join or hand-written SQL. */
  const covers = (source: Source<ClinicTable> | Owners) => isAccessible(access, ownersOf(source));

  // The brackets keep an `or` in hand-written SQL from escaping the scope.
  const within = (source: Source<ClinicTable>, where?: SQL) =>
    and(covers(source), where && sql`(${where})`);

  // History learns who made a change from its transaction.
  const transaction = () => {
    if (!isInTransaction) {
      throw new Error('A change needs a transaction');
    }
    return db;
  };

  const select = <Table extends ClinicTable, Fields extends SelectedFields = Table['_']['columns']>(
    source: Source<Table>,
    where?: SQL,
    fields = getTableColumns<PgTable>(tableOf(source)) as Fields,
  ) =>
    db
      .select(fields)
      .from<PgTable>(tableOf(source))
      .where(within(source, where)) as unknown as PgSelectWithout<
      PgSelectBase<Table['_']['name'], NoInfer<Fields>, 'partial'>,
      false,
      'where'
    >;

  return {
    access,
    unscopedDb: db,
    isInTransaction,
    covers,
    select,
    count: (source: Source<ClinicTable>, where?: SQL) =>
      db.$count(tableOf(source), within(source, where)),
    insert: <Table extends ClinicTable>(
      table: Table,
      ...rows: Omit<PgInsertValue<Table>, 'clinicId'>[]
    ) =>
      db
        .insert(table)
        .values(rows.map(row => ({...row, clinicId: access.clinicId}) as PgInsertValue<Table>)),
    update: <Table extends ClinicTable>(
      source: Source<Table>,
      where: SQL | undefined,
      changes: PgUpdateSetSource<Table>,
    ) => transaction().update(tableOf(source)).set(changes).where(within(source, where)),
    delete: <Table extends ClinicTable>(source: Source<Table>, where: SQL | undefined) =>
      transaction().delete(tableOf(source)).where(within(source, where)),
    /** Selects rows and locks them until the transaction ends. */
    lock: ((source, where, fields) =>
      select<ClinicTable, SelectedFields>(
        source,
        and(where, lockPatientOf(ownersOf(source))),
        fields,
      ).for('no key update', {
        of: tableOf<ClinicTable>(source),
      }) as unknown) as typeof select,
  };
};

export type AccessScope = ReturnType<typeof createScope>;

/** A whole clinic's rows, whoever the caller is: for jobs, and for effects on other people's rows. */
export const clinicScope = ({unscopedDb}: {unscopedDb: Database}, clinicId: string) =>
  createScope(unscopedDb, {level: 'clinic', clinicId});
