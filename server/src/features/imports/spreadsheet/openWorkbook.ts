import {Uint8ArrayReader, ZipReader} from '@zip.js/zip.js';
import type {CellValue} from 'hucre';
import {readXlsx, streamXlsxRows} from 'hucre/xlsx';

import type {ImportInput} from '../../../../../contract/schemas/imports';
import {Refusal} from '../../../shared/refusals/Refusal';
import {type RateRows, type Sheet, TOP_ROWS} from './sheet';

const MAX_UNPACKED_BYTES = 300 * 1024 ** 2;
const EMPTY_PART_BYTES = 16;
const MAX_SHEETS_RATED = 10;

/** Reads only the archive's directory. The workbook reader limits each part to its stated size. */
const checkUnpackedSize = async (bytes: Uint8Array) => {
  let total = 0;
  const parts = new ZipReader(new Uint8ArrayReader(bytes)).getEntriesGenerator({
    filenameValidation: 'tolerant',
  });
  for await (const {compressedSize, uncompressedSize} of parts) {
    total +=
      uncompressedSize === 0 && compressedSize > EMPTY_PART_BYTES ? Infinity : uncompressedSize;
  }
  if (total > MAX_UNPACKED_BYTES) {
    throw new Refusal(413, 'import_unpacks_too_large');
  }
};

const listVisibleSheets = async (bytes: Uint8Array) => {
  const sheets: Sheet['sheets'] = [];
  await readXlsx(bytes, {
    sheets: ({index, name, hidden, veryHidden}) => {
      if (!hidden && !veryHidden) {
        sheets.push({index, name});
      }
      return false;
    },
  });
  return sheets;
};

const toText = (value: CellValue) =>
  value instanceof Date ? (value.toJSON()?.slice(0, 10) ?? '#NUM!') : String(value ?? '');

async function* readRows(bytes: Uint8Array, sheet: number, maxRows?: number) {
  for await (const {index, values} of streamXlsxRows(bytes, {sheet, maxRows})) {
    yield {number: index + 1, cells: values.map(toText)};
  }
}

const findList = async (bytes: Uint8Array, sheets: Sheet['sheets'], rate: RateRows) => {
  const ratings = [];
  for (const {index} of sheets.length > 1 ? sheets.slice(0, MAX_SHEETS_RATED) : []) {
    const top = [];
    for await (const {cells} of readRows(bytes, index, TOP_ROWS)) {
      top.push(cells);
    }
    ratings.push(rate(top));
  }
  return sheets[ratings.indexOf(Math.max(...ratings))] ?? sheets[0];
};

export const openWorkbook = async (
  bytes: Uint8Array,
  choices: ImportInput,
  rate: RateRows,
): Promise<Sheet> => {
  await checkUnpackedSize(bytes);
  const sheets = await listVisibleSheets(bytes);
  const chosen = sheets.find(({index}) => index === choices.sheet);
  const index = (chosen ?? (await findList(bytes, sheets, rate)))?.index ?? 0;
  return {index, sheets, isDelimited: false, rows: readRows(bytes, index)};
};
