import {digest} from '../../../shared/access/secrets';
import {isMarkedDead, isMarkedRemoved, readEachRow} from '../cells/cells';
import type {SheetRow} from '../spreadsheet/sheet';
import type {Table} from '../spreadsheet/readTable';
import {compactRecord} from './compact';
import type {ReadRow} from './joinRows';
import type {FilePatient} from './readPatient';

/** Reads the rows of the living and the dead. Those marked as removed are only counted. */
export const readRows = (
  table: Table,
  origins: Map<string, string>,
  read: (row: SheetRow) => FilePatient,
) => {
  const rows: ReadRow[] = [];
  const dead = new Set<SheetRow>();
  const copies = new Map<string, number>();
  let removedCount = 0;

  const faulty = readEachRow(table, row => {
    if (isMarkedRemoved(table, row)) {
      removedCount++;
      return;
    }
    if (isMarkedDead(table, row)) {
      dead.add(row);
    }
    const patient = compactRecord(read(row));
    // A row is the same row once it gains conditions, or once their column is read.
    const used = table.fields.map(
      (field, at) => field !== 'ignored' && field !== 'conditions' && row.cells[at],
    );
    const text = [...used.filter(Boolean), ...patient.allergies].join('\0');
    // Identical rows may have been called two people, so each copy has a digest of its own.
    const firstDigest = digest(text);
    const copy = copies.get(firstDigest) ?? 0;
    copies.set(firstDigest, copy + 1);
    const rowDigest = copy > 0 ? digest(`${text}\0${copy}`) : firstDigest;
    rows.push({row, patient, rowDigest, recordId: origins.get(rowDigest) ?? patient.exportedId});
  });

  // Nobody is asked to mend the phone or the age of someone who has died.
  const failed = faulty.filter(({row}) => !dead.has(row));
  return {rows, failed, goneCount: removedCount + faulty.length - failed.length};
};
