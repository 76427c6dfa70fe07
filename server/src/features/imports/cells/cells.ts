import type * as z from 'zod';

import {type Problem, readProblem} from '../../../../../contract/problems/problems';
import {foldMedicineText} from '../../../../../contract/rules/medicines/spelling';
import type {ColumnField} from '../../../../../contract/schemas/imports';
import type {Table} from '../spreadsheet/readTable';
import type {SheetRow} from '../spreadsheet/sheet';

/** Why a row cannot be imported. Not an Error: a file may have half a million, and needs no stacks. */
export class RowFault {
  constructor(
    readonly problem: Problem,
    readonly field?: ColumnField,
  ) {}
}

export type FailedRow = {row: SheetRow; fault: RowFault};

const NOTHING = /^(?:[-–—.]+|n\/?a|n\.a\.?|#n\/a|nan|null|\\n|not (?:available|given|asked))$/i;
const FORMULA_ERROR = /^#(?:ref!|value!|name\?|div\/0!|num!|null!|#+)$/i;
const NO = /^(?:0|0\.0+|f|false|n|no|nil|none|alive|living|active|0000-00-00.*|नहीं)$/i;
const DEAD = /^(?:dead|died|death|deceased|expired|मृत)(?![a-z])/i;
const REMOVED = /^(?:removed|retired|deleted|void(?:ed)?|merged|discontinued|withdrawn)(?![a-z])/i;

const BARE_NUMBERS = /^[\d.][\d.,' /+]*(?:e[+-]\d+)?$/;
const UNIT_IN_HEADING =
  /(years?|yrs?|months?|weeks?|days?|(?<=[([ _])(?:mg|mcg|μg|g|iu|ml|%)(?:(?: ?\/| per)[\d ]*ml)?)[)\]]?$/i;

/** Lower case, with plain digits and dashes. */
export const plain = foldMedicineText;

export const saysNo = (text: string) => NO.test(text);

/** Every filled cell of a row that holds the field. */
export const cellsOf = (
  table: Table,
  {cells}: SheetRow,
  field: ColumnField,
  complete = (cell: string, _heading: string) => cell,
) => {
  const filled = [];
  for (const at of table.columnsOf.get(field) ?? []) {
    const cell = cells[at];
    if (cell && FORMULA_ERROR.test(cell)) {
      throw new RowFault({code: 'import_formula_failed'}, field);
    }
    if (cell && !NOTHING.test(cell)) {
      filled.push(complete(cell, table.headings[at] ?? ''));
    }
  }
  return filled;
};

/** A bare number takes the unit that its heading names, as in "Age (months)" or "Strength (mcg)". */
export const withUnit = (cell: string, heading: string) => {
  const unit =
    BARE_NUMBERS.test(plain(cell)) && UNIT_IN_HEADING.exec(heading.normalize('NFKC'))?.[1];
  return unit ? `${cell} ${unit}` : cell;
};

// Excel's plain CSV turns other scripts into question marks, or into runs of accented letters.
const LOST_LETTERS = /(?:^|\s)\?{2,}(?:\s|$)|[\xa1-\xff]{4}|[ÃÂà][\xa1-\xbf]|[\x80-\x9f\ufffd]/;

export const legible = (text: string, field: ColumnField) => {
  if (LOST_LETTERS.test(text)) {
    throw new RowFault({code: 'import_letters_lost'}, field);
  }
  return text;
};

const isMarked = (table: Table, row: SheetRow, field: ColumnField, status: RegExp) =>
  cellsOf(table, row, field).some(mark => !saysNo(mark) && !/^unknown$/i.test(mark)) ||
  cellsOf(table, row, 'status').some(text => status.test(text));

export const isMarkedDead = (table: Table, row: SheetRow) => isMarked(table, row, 'diedOn', DEAD);

export const isMarkedRemoved = (table: Table, row: SheetRow) =>
  isMarked(table, row, 'goneMark', REMOVED);

/** Holds a row to the rules of the form that would otherwise have made the record. */
export const checked = <Schema extends z.ZodType>(
  table: Table,
  schema: Schema,
  input: z.input<Schema>,
) => {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = table.fields.find(each => each === issue?.path[0]);
  throw new RowFault(readProblem(issue?.message ?? ''), field);
};

/** Runs `read` on each row, and gathers the rows that it finds fault with. */
export const readEachRow = (table: Table, read: (row: SheetRow) => void) => {
  const failed: FailedRow[] = [];
  for (const row of table.rows) {
    try {
      if (row.cells.length > table.maxCells) {
        throw new RowFault({code: 'import_extra_cells'});
      }
      read(row);
    } catch (fault) {
      if (!(fault instanceof RowFault)) {
        throw fault;
      }
      failed.push({row, fault});
    }
  }
  return failed;
};
