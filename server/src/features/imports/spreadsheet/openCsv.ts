import {isUtf8} from 'node:buffer';
import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {detectDelimiter, streamCsvRows} from 'hucre/csv';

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

export const openCsv = (bytes: Uint8Array, rate: RateRows): Sheet => {
  // A byte-order mark overrules this guess. Node 20's own decoder misreads Windows-1252.
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  if (text.includes('\0') || text.startsWith('%PDF-')) {
    throw new Refusal(415, 'import_not_a_sheet');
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
