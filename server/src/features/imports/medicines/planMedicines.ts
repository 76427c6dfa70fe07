import {randomUUID} from 'node:crypto';

import {splitWords} from '../../../../../contract/rules/medicines/spelling';
import type {ColumnField} from '../../../../../contract/schemas/imports';
import {
  type CreateMedicineInput,
  createMedicineInput,
} from '../../../../../contract/schemas/medicines';
import {digest} from '../../../shared/access/secrets';
import {
  cellsOf,
  checked,
  isMarkedGone,
  legible,
  readEachRow,
  RowFault,
  withUnit,
} from '../cells/cells';
import {readDays} from '../cells/durations';
import {type ListKnown, type ListPlan, PREVIEW_RECORDS} from '../plan';
import type {Table} from '../sheet/readTable';
import type {SheetRow} from '../sheet/sheet';
import {splitFormulations} from './splitFormulations';

const OUT_OF_USE = /^(?:0|f|false|n|no|inactive|नहीं)$/i;
// A spreadsheet takes a frequency of 1-1-1 for 1 January 2001, and a dose of 1/2 for a day in the year.
const BECAME_A_DATE =
  /^(?:\d{4}-\d\d-\d\d|\d\d?[-/.]\d\d?[-/.]\d{4}|\d\d?-(?:jan|feb|mar|apr)(?:-\d+)?)$/i;

const identityOf = ({name, form, strength, composition}: CreateMedicineInput) =>
  digest(
    [name, form, strength, composition]
      .map(text => splitWords(text ?? '').join(' ') || text || '')
      .join('|'),
  );

const readMedicines = (table: Table, row: SheetRow) => {
  const all = (field: ColumnField) =>
    cellsOf(table, row, field, withUnit).map(cell => {
      if (BECAME_A_DATE.test(cell)) {
        throw new RowFault({code: 'import_became_date'}, field);
      }
      return legible(cell.replace(/\s+/g, ' ').normalize(), field);
    });
  const composition = all('composition').join(' + ');
  const [name = composition] = all('name');
  const [defaultDays] = all('defaultDays').map(readDays);
  if (Number.isNaN(defaultDays)) {
    throw new RowFault({code: 'import_days_unknown'}, 'defaultDays');
  }
  const medicine = {
    name,
    composition,
    form: all('form')[0] ?? '',
    strength: all('strength').join(' '),
    defaultDose: all('defaultDose')[0],
    defaultFrequency: all('defaultFrequency')[0],
    defaultDays: defaultDays || undefined,
    defaultInstructions: all('defaultInstructions').join('. '),
  };
  const kinds = splitFormulations(cellsOf(table, row, 'formulations').join('\n')).map(kind => ({
    ...medicine,
    ...kind,
    name: [name, kind.strength, kind.form].filter(Boolean).join(' '),
    composition: composition || name,
  }));
  return (kinds.length > 0 && name ? kinds : [medicine]).map(each =>
    checked(table, createMedicineInput, each),
  );
};

export const planMedicines = async (
  table: Table,
  origins: Map<string, string>,
  listKnown: ListKnown,
): Promise<ListPlan<CreateMedicineInput>> => {
  if (!table.columnsOf.has('name') && !table.columnsOf.has('composition')) {
    return {question: {code: 'import_needs_name'}};
  }
  const known = new Set(
    (await listKnown())
      .flatMap((page): CreateMedicineInput[] => JSON.parse(page))
      .flatMap(medicine => [medicine.id, identityOf(medicine)]),
  );

  const skippedAs = {known: 0, repeated: 0, gone: 0};
  const inFile = new Map<string, CreateMedicineInput>();
  const steps: ListPlan<CreateMedicineInput>['steps'] = [];
  const failed = readEachRow(table, row => {
    const marks = [...cellsOf(table, row, 'activeMark'), ...cellsOf(table, row, 'status')];
    if (isMarkedGone(table, row) || marks.some(mark => OUT_OF_USE.test(mark))) {
      skippedAs.gone++;
      return;
    }
    const isExportedHere = cellsOf(table, row, 'id').some(id => known.has(id));
    const before = {steps: steps.length, inFile: inFile.size};
    for (const medicine of readMedicines(table, row)) {
      const rowDigest = identityOf(medicine);
      const isKnown = isExportedHere || known.has(rowDigest) || origins.has(rowDigest);
      if (!isKnown && !inFile.has(rowDigest)) {
        const id = randomUUID();
        steps.push({rowDigest, id, change: {...medicine, id}});
      }
      inFile.set(rowDigest, inFile.get(rowDigest) ?? medicine);
    }
    if (steps.length === before.steps) {
      skippedAs[inFile.size === before.inFile ? 'repeated' : 'known']++;
    }
  });

  const records = [...inFile.values()].slice(0, PREVIEW_RECORDS).map(medicine => ({
    name: medicine.name,
    details: [
      medicine.form,
      medicine.strength,
      medicine.composition,
      medicine.defaultDose,
      medicine.defaultFrequency,
    ].flatMap(detail => detail || []),
  }));
  return {steps, failed, skippedAs, records};
};
