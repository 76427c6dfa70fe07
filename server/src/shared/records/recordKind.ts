import type {Resource} from '@medplum/fhirtypes';
import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {AnyPgColumn} from 'drizzle-orm/pg-core';

import type {MergeSide} from '../../../../contract/rules/patients/mergeDetails';
import type {ItemisedSubject, RecordSubject} from '../../../../contract/schemas/auditActions';
import type {EventType} from '../../../../contract/schemas/events';
import type {AccessScope, ClinicTable} from '../access/accessScope';
import type {StoredFile} from '../files/storedFiles';

export type RecordTable = ClinicTable & {id: AnyPgColumn; patientId?: AnyPgColumn};

export type CsvFile = {name: string; rows: SQLWrapper};

export type FhirContext = {
  scope: AccessScope;
  today: string;
  timezone: string;
  /** Null for a file that is lost or altered. */
  readFile: (file: StoredFile) => Promise<Buffer | null>;
};

type MergeRules<Row> = {
  /**
   * For the list of what was added since a merge. `summary` is the record's own text or figures.
   * `parentId` is for a record that can be under more than one kind.
   */
  describe(row: Row): {at: string; summary: string; endedAt?: string | null; parentId?: string};
  /** It shows that the patient has come in, so a visit that follows it is theirs. */
  precedesVisit?: boolean;
  /** If a row of each patient says the same, the changes that leave one. An undo reverts them. */
  joinTwins?(kept: Row, duplicate: Row): Record<MergeSide, Partial<Row>> | false;
};

/**
 * One kind of patient record. Access, merge and undo, the archive, FHIR, the audit log and history
 * all work from this. An event or export that does not apply must be null, so none is forgotten.
 */
export type RecordKind<Table extends RecordTable = RecordTable> = {
  table: Table;
  /** Needed only where the columns are not named `patientId` and `centreId`. */
  owners?: {patientId?: AnyPgColumn; centreId?: AnyPgColumn};
  /** The record that this one is added under, and follows back when a merge is undone. */
  parent?: {kind: RecordKind; column: AnyPgColumn};
  /** Null only for the patient's own row, whose rules are in `mergeDetails`. */
  merge: MergeRules<Table['$inferSelect']> | null;
  /** Emitted for each row that a merge or its undo moves. */
  event: EventType | null;
  /** Null only for rows that expire. A wait entry is not clinical, so its reads are not logged. */
  auditSubject: RecordSubject | 'waitEntry' | null;
  /** The order of rows in an export. */
  orderBy: AnyPgColumn;
  /** Null only for rows that expire. They keep no history either. */
  archive: {
    omit?: string[];

    moreFiles?: (scope: AccessScope) => CsvFile[];
    /** Where each row's stored file goes, for a table with `fileId` and `fileSize`. */
    filePath?: SQL;
  } | null;
  fhir: {
    where?: SQL;
    toResources(
      rows: Table['$inferSelect'][],
      context: FhirContext,
    ): Iterable<Resource> | AsyncIterable<Resource>;
  } | null;
};

export type AuditedKind<Table extends RecordTable = RecordTable> = RecordKind<Table> & {
  auditSubject: ItemisedSubject;
};

/** The columns that an audit entry about one of these records is made from. */
export const keyColumns = ({table, owners}: RecordKind) => ({
  id: sql<string>`${table.id}`,
  clinicId: sql<string>`${table.clinicId}`,
  patientId: sql<string>`${owners?.patientId ?? table.patientId}`,
});
