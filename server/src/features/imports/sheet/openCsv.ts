import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {detectDelimiter, streamCsvRows} from 'hucre/csv';

import type {ImportInput} from '../../../../../contract/schemas/imports';
import {Refusal} from '../../../shared/refusals/Refusal';
import {type RateRows, type Sheet, TOP_ROWS} from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const END_MARK = '\0';

/** An open quotation mark swallows every row below it, and so the mark that is put after them. */
function* readRows(text: string, delimiter: string) {
  let number = 0;
  for (const cells of streamCsvRows(`${text}\n${END_MARK}`, {delimiter})) {
    if (cells[0] === END_MARK) {
      return;
    }
    yield {number: ++number, cells: cells.map(String)};
  }
  throw new Refusal(400, 'import_quote_open', {values: {row: number}});
}

export const openCsv = (bytes: Uint8Array, {encoding}: ImportInput, rate: RateRows): Sheet => {
  const text = legacyHookDecode(bytes, encoding);
  if (text.includes('\0') || text.startsWith('%PDF-')) {
    throw new Refusal(415, 'import_not_a_sheet');
  }
  const damageAt = encoding ? -1 : text.indexOf('\ufffd');
  if (damageAt >= 0) {
    const line = text.slice(0, damageAt).split('\n').length;
    throw new Refusal(400, 'import_not_unicode', {values: {line}});
  }

  // A title with commas in it can mislead the library, so the headings have the last word.
  const candidates = [detectDelimiter(text), ...DELIMITERS];
  const ratings = candidates.map(delimiter =>
    rate(
      Array.from(streamCsvRows(text, {delimiter, maxRows: TOP_ROWS}), cells => cells.map(String)),
    ),
  );
  const best = candidates[ratings.indexOf(Math.max(...ratings))] ?? ',';
  return {index: 0, sheets: [], isDelimited: true, rows: readRows(text, best)};
};
