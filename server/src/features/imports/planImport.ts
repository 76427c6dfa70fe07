import {describeProblem} from '../../../../contract/problems/problems';
import {describeFailures, shorten} from './describeFailures';
import {medicineHeadings} from './medicines/medicineHeadings';
import {planMedicines} from './medicines/planMedicines';
import {patientHeadings} from './patients/patientHeadings';
import {planPatients} from './patients/planPatients';
import type {Batch, ListKnown, ListPlan, Origins, Plan, PlanRequest, Step} from './plan';
import {readTable} from './spreadsheet/readTable';

const MAX_LISTED = 500;

// Small enough that saving one does not delay other requests.
const LISTS = {
  patients: {rulesFor: patientHeadings, planList: planPatients, batchSize: 500},
  medicines: {rulesFor: medicineHeadings, planList: planMedicines, batchSize: 100},
};

const toBatch = (steps: Step<unknown>[]): Batch => ({
  records: JSON.stringify(steps.flatMap(({change}) => change ?? [])),
  origins: JSON.stringify(steps.flatMap(({rowDigests, id}) => rowDigests.map(each => [each, id]))),
});

function* splitIntoBatches(steps: Iterable<Step<unknown>>, batchSize: number) {
  let batch: Step<unknown>[] = [];
  let weight = 0;
  for (const step of steps) {
    batch.push(step);
    weight += step.weight ?? 1;
    if (weight >= batchSize) {
      yield toBatch(batch);
      batch = [];
      weight -= batchSize;
    }
  }
  if (batch.length > 0) {
    yield toBatch(batch);
  }
}

export const planImport = async (request: PlanRequest, listKnown: ListKnown): Promise<Plan> => {
  const {rulesFor, planList, batchSize} = LISTS[request.kind];
  const table = await readTable(request.bytes, request.choices, rulesFor);
  const origins = request.knownOrigins.map((batch): Origins => JSON.parse(batch));
  const list: ListPlan<unknown> = await planList(table, origins, listKnown, request);
  const {
    question,
    steps = [],
    toCreate = 0,
    amended = 0,
    likelyDuplicates = [],
    corrections = [],
  } = list;

  return {
    ...describeFailures(table, list.failed ?? []),
    ...(question && {
      question,
      problems: [{row: table.headingRow, ...question, message: describeProblem(question)}],
    }),
    batches: splitIntoBatches(request.choices.dryRun ? [] : steps, batchSize),
    amended,
    toCreate,
    likelyDuplicateCount: likelyDuplicates.length,
    likelyDuplicates: likelyDuplicates.sort((a, b) => a.row - b.row).slice(0, MAX_LISTED),
    skippedAs: list.skippedAs ?? {known: 0, repeated: 0, gone: 0},
    lastNumber: list.lastNumber ?? 0,
    preview: {
      sheets: table.sheets,
      sheet: table.sheet,
      hasHeadings: table.hasHeadings,
      columns: table.fields.map((field, at) => ({
        field,
        heading: shorten(table.headings[at] ?? ''),
        example: shorten(table.rows.find(({cells}) => cells[at])?.cells[at] ?? ''),
      })),
      records: list.records ?? [],
      corrections: corrections.slice(0, MAX_LISTED),
      ...(list.dates ?? {unclearDate: null, hasShortYears: false}),
    },
  };
};
