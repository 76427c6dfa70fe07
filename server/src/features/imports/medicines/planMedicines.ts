import {randomUUID} from 'node:crypto';

import type {CreateMedicineInput} from '../../../../../contract/schemas/medicines';
import {cellsOf, isMarkedRemoved, readEachRow} from '../cells/cells';
import {createQuestions} from '../createQuestions';
import {
  type ListKnown,
  type ListPlan,
  type Origins,
  type PlanRequest,
  PREVIEW_RECORDS,
  type Step,
} from '../plan';
import type {Table} from '../spreadsheet/readTable';
import {createMedicineReader} from './createMedicineReader';
import {type FileMedicine, type KnownMedicine, matchMedicines} from './matchMedicines';
import {describeMedicine, digestsOf, PARTS, productOf, textOf} from './medicineParts';
import type {MedicineChange} from './saveMedicines';

const OUT_OF_USE = /^(?:0|f|false|n|no|inactive|expired|नहीं)$/i;

const readKnown = (pages: string[], origins: Origins[]): KnownMedicine[] => {
  const originOf = new Map<string, KnownMedicine['origin']>();
  for (const batch of origins) {
    const neighbours = [...new Set(batch.map(([, id]) => id))];
    neighbours.forEach(id => originOf.set(id, {neighbours, digests: []}));
    batch.forEach(([rowDigest, id]) => originOf.get(id)?.digests.push(rowDigest));
  }
  return pages
    .flatMap((page): (CreateMedicineInput & {id: string})[] => JSON.parse(page))
    .map(medicine => ({id: medicine.id, medicine, origin: originOf.get(medicine.id)}));
};

/** A blank cell erases nothing, and a part that the file has not changed keeps the clinic's edits. */
const correctionsOf = ({medicine, digests}: FileMedicine, known: KnownMedicine) =>
  PARTS.filter((_fields, at) => digests[at] !== known.origin?.digests[at])
    .flat()
    .filter(field => medicine[field] && textOf(medicine, field) !== textOf(known.medicine, field));

export const planMedicines = async (
  table: Table,
  origins: Origins[],
  listKnown: ListKnown,
  {choices}: PlanRequest,
): Promise<ListPlan<MedicineChange>> => {
  if (!table.columnsOf.has('name') && !table.columnsOf.has('composition')) {
    return {question: {code: 'import_needs_name'}};
  }
  const readMedicines = createMedicineReader(table);
  const skippedAs = {known: 0, repeated: 0, gone: 0};
  const inFile = new Map<string, FileMedicine>();
  const failed = readEachRow(table, row => {
    const marks = [...cellsOf(table, row, 'activeMark'), ...cellsOf(table, row, 'status')];
    if (isMarkedRemoved(table, row) || marks.some(mark => OUT_OF_USE.test(mark))) {
      skippedAs.gone++;
      return;
    }
    const [exportedId] = cellsOf(table, row, 'id');
    const sizeBefore = inFile.size;
    for (const medicine of readMedicines(row)) {
      const product = productOf(medicine);
      if (!inFile.has(product)) {
        inFile.set(product, {row: row.number, medicine, digests: digestsOf(medicine), exportedId});
      }
    }
    skippedAs[inFile.size === sizeBefore ? 'repeated' : 'known']++;
  });

  const listed = [...inFile.values()];
  const questions = createQuestions(choices);
  const matches = matchMedicines(listed, readKnown(await listKnown(), origins), questions);

  const steps: Step<MedicineChange>[] = [];
  const corrections = [];
  for (const each of listed) {
    const {medicine, digests: rowDigests} = each;
    const match = matches.get(each);
    const fields = match ? correctionsOf(each, match) : [];
    if (!match) {
      const id = randomUUID();
      steps.push({rowDigests, id, change: {...medicine, id}});
    } else if (fields.length > 0) {
      const changes = Object.fromEntries(fields.map(field => [field, medicine[field]]));
      steps.push({rowDigests, id: match.id, change: {id: match.id, changes}});
      corrections.push({
        name: match.medicine.name,
        changes: fields.map(field => ({
          field,
          from: String(match.medicine[field] ?? ''),
          to: String(medicine[field]),
        })),
      });
    }
  }

  const added = listed.filter(each => !matches.has(each));
  skippedAs.known -= new Set(added.map(({row}) => row)).size;
  return {
    steps,
    failed,
    skippedAs,
    corrections,
    toCreate: added.length,
    amended: corrections.length,
    likelyDuplicates: questions.asked,
    records: listed.slice(0, PREVIEW_RECORDS).map(({medicine}) => describeMedicine(medicine)),
  };
};
