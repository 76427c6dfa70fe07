import {unguardCell} from '../../../../../contract/rules/formulaGuard';
import {
  type ColumnField,
  type ImportInput,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
} from '../../../../../contract/schemas/imports';
import {Refusal} from '../../../shared/refusals/Refusal';
import {type HeadingRule, rankHeading, recognise} from './headings';
import {openCsv} from './openCsv';
import {PackedRow} from './PackedRow';
import {type RateRows, type SheetRow, TOP_ROWS} from './sheet';

export type Table = Awaited<ReturnType<typeof readTable>>;
export type RulesFor = (headings: string[]) => HeadingRule[];

const ZIP_START = '504b0304';
const OLD_OFFICE_START = 'd0cf11e0';
// Other programs write ="0123" to stop a spreadsheet from dropping the zero.
const TEXT_FORMULA = /^="([^"]*)"$/;

// A row of dashes or asterisks is as blank as an empty one.
const SAYS_SOMETHING = /[\p{L}\p{N}?]/u;

const tidy = (cell: string) => unguardCell(cell.trim().replace(TEXT_FORMULA, '$1')).trim();
const tooManyRows = () => new Refusal(413, 'import_too_many_rows');

const readSheet = async (bytes: Uint8Array, choices: ImportInput, rate: RateRows) => {
  const start = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (start === OLD_OFFICE_START) {
    throw new Refusal(415, 'import_old_or_locked');
  }
  // Each file gets a new process, so a CSV is spared loading the workbook's libraries.
  const sheet =
    start === ZIP_START
      ? await (await import('./openWorkbook')).openWorkbook(bytes, choices, rate)
      : openCsv(bytes, rate);
  const rows: SheetRow[] = [];
  for await (const {number, cells} of sheet.rows) {
    const width = cells.findLastIndex(cell => cell.trim()) + 1;
    if (width > MAX_IMPORT_COLUMNS) {
      throw new Refusal(413, 'import_too_many_columns', {values: {limit: MAX_IMPORT_COLUMNS}});
    }
    if (cells.some(cell => SAYS_SOMETHING.test(cell))) {
      rows.push(new PackedRow(number, cells.slice(0, width).map(tidy)));
    }
    if (rows.length > MAX_IMPORT_ROWS + TOP_ROWS) {
      throw tooManyRows();
    }
  }
  return {...sheet, rows};
};

const isTotal = (cells: string[]) =>
  /^(grand |sub ?)?totals?( (patients|medicines|items|rows|records))?[\s:=\d]*$/i.test(
    cells.find(Boolean) ?? '',
  );

/** A file's list, without its title, blank rows, repeated headings and totals. */
export const readTable = async (bytes: Uint8Array, choices: ImportInput, rulesFor: RulesFor) => {
  const rateRow = (cells: string[]) => {
    const headings = cells.slice(0, MAX_IMPORT_COLUMNS);
    return new Set(['ignored', ...recognise(rulesFor(headings), headings)]).size;
  };
  const sheet = await readSheet(bytes, choices, top => Math.max(0, ...top.map(rateRow))).catch(
    error => {
      throw error instanceof Refusal ? error : new Refusal(415, 'import_not_a_sheet');
    },
  );

  const top = sheet.rows.slice(0, TOP_ROWS).map(({cells}, at) => ({
    at,
    rating: rateRow(cells),
    isTitle: cells.filter(Boolean).length === 1,
  }));
  const [best] = top.sort((a, b) => b.rating - a.rating || Number(a.isTitle) - Number(b.isTitle));
  const headingAt = choices.hasHeadings === false ? -1 : (best?.at ?? 0);
  const {cells: written = [], number: headingRow = 1} = sheet.rows[headingAt] ?? {};
  const repeatsHeadings = (cells: string[]) =>
    cells.length === written.length && cells.every((cell, at) => cell === written[at]);
  const rows = sheet.rows
    .slice(headingAt + 1)
    .filter(({cells}) => !repeatsHeadings(cells) && !isTotal(cells));
  if (rows.length > MAX_IMPORT_ROWS) {
    throw tooManyRows();
  }
  if (rows.length === 0) {
    throw new Refusal(400, 'import_no_rows');
  }

  const width = rows.reduce((most, {cells}) => Math.max(most, cells.length), written.length);
  const headings = Array.from({length: width}, (_, at) => written[at] ?? '');
  const rules = rulesFor(headings);
  const said = choices.columns ?? recognise(rules, headings);
  const fields = headings.map((_, at) => said[at] ?? 'ignored');

  const columnsOf = new Map<ColumnField, number[]>();
  fields
    .map((field, at) => ({field, at, rank: rankHeading(rules, headings[at] ?? '')}))
    .sort((a, b) => Number(a.rank < 0) - Number(b.rank < 0) || a.rank - b.rank)
    .forEach(({field, at}) => columnsOf.set(field, [...(columnsOf.get(field) ?? []), at]));

  const namedWidth = Math.max(written.length, fields.findLastIndex(each => each !== 'ignored') + 1);
  return {
    sheet: sheet.index,
    sheets: sheet.sheets,
    hasHeadings: headingAt >= 0,
    headingRow,
    headings,
    fields,
    columnsOf,
    rows,
    /** In delimited text, a longer row has had a cell split in two, and the rest have shifted. */
    maxCells: sheet.isDelimited && headingAt >= 0 ? namedWidth : width,
  };
};
