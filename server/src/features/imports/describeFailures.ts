import {describeProblem} from '../../../../contract/problems/problems';
import type {ImportProblem} from '../../../../contract/schemas/imports';
import {toCsv} from '../../shared/files/toCsv';
import type {FailedRow} from './cells/cells';
import type {Table} from './spreadsheet/readTable';

const MAX_PROBLEMS_LISTED = 1000;
const LINES_AT_ONCE = 1000;
const MAX_SHOWN_LENGTH = 80;
const ADDED_HEADINGS = ['Row in file', 'What to fix'];

export const shorten = (text: string) =>
  text.length > MAX_SHOWN_LENGTH ? `${text.slice(0, MAX_SHOWN_LENGTH)}…` : text;

const toProblem = (table: Table, {row, fault: {problem, field}}: FailedRow): ImportProblem => {
  const columns = (field && table.columnsOf.get(field)) ?? [];
  const at = columns.find(each => row.cells[each]) ?? columns[0] ?? -1;
  const column = shorten(table.headings[at] ?? '');
  const cell = shorten(row.cells[at] ?? '');
  const location = [column, cell && `“${cell}”`].filter(Boolean).join(' ');
  const message = [location, describeProblem(problem)].filter(Boolean).join(': ');
  return {row: row.number, ...problem, message, column, cell};
};

/** The reasons, and the rows as a file that can be fixed and imported again. */
export const describeFailures = (table: Table, failed: FailedRow[]) => {
  const inOrder = failed.toSorted((a, b) => a.row.number - b.row.number);
  const kept = table.headings.flatMap((heading, at) =>
    ADDED_HEADINGS.includes(heading) ? [] : at,
  );
  const line = (cells: string[], added: string[]) => [...added, ...kept.map(at => cells[at] ?? '')];
  const parts = [Buffer.from(toCsv([line(table.headings, ADDED_HEADINGS)], {quoted: true}))];
  for (let from = 0; from < inOrder.length; from += LINES_AT_ONCE) {
    const lines = inOrder
      .slice(from, from + LINES_AT_ONCE)
      .map(each => line(each.row.cells, [String(each.row.number), toProblem(table, each).message]));
    parts.push(Buffer.from(toCsv(lines, {quoted: true, bom: false})));
  }
  return {
    failed: failed.length,
    problems: inOrder.slice(0, MAX_PROBLEMS_LISTED).map(failure => toProblem(table, failure)),
    failedRows: Buffer.concat(parts),
  };
};
