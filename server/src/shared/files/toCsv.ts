import {type Options, stringify} from 'csv-stringify/sync';

import {guardCell} from '../../../../contract/rules/formulaGuard';

const isTextList = (value: object): value is string[] =>
  Array.isArray(value) && value.every(item => typeof item === 'string');

/** The byte-order mark is what makes Excel read the file as UTF-8. */
export const toCsv = (
  rows: object[],
  layout: Pick<Options, 'columns' | 'header' | 'bom' | 'quoted'>,
) =>
  stringify(rows, {
    bom: true,
    ...layout,
    record_delimiter: 'windows',
    // Where Excel splits at semicolons or tabs, one left bare could start a cell with a formula.
    quoted_match: /[\n\r;\t]/,
    cast: {
      boolean: String,
      string: guardCell,
      object: value => (isTextList(value) ? guardCell(value.join('\n')) : JSON.stringify(value)),
    },
  });
