import {randomUUID} from 'node:crypto';

import {isCode} from '../../../../../contract/rules/medicines/isCode';
import {foldQuantities} from '../../../../../contract/rules/medicines/quantities';
import {splitWords} from '../../../../../contract/rules/medicines/spelling';
import type {CreateMedicineInput} from '../../../../../contract/schemas/medicines';
import {digest} from '../../../shared/access/secrets';
import {cellsOf, isMarkedGone, readEachRow} from '../cells/cells';
import {type ListKnown, type ListPlan, PREVIEW_RECORDS} from '../plan';
import type {Table} from '../spreadsheet/readTable';
import {createMedicineReader} from './createMedicineReader';

const OUT_OF_USE = /^(?:0|f|false|n|no|inactive|नहीं)$/i;

/** The same for "2,5 mg" and "2.50mg". */
const plainWords = (text: string) =>
  splitWords(foldQuantities(text))
    .map(word => Number(word) || word)
    .join(' ');

const identityOf = ({name, form, strength, composition}: CreateMedicineInput) =>
  digest(
    [name, form, strength, isCode(composition ?? '') ? '' : composition]
      .map(text => plainWords(text ?? '') || text || '')
      .join('|'),
  );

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

  const readMedicines = createMedicineReader(table);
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
    for (const medicine of readMedicines(row)) {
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
