import {readFileSync} from 'node:fs';
import {parseCsv} from 'hucre/csv';

import {shippedFile} from '../../shippedFile';

/** An empty cell is left out. */
export type CatalogueRow = Partial<Record<string, string>>;

export const readCatalogueFile = (name: string) => {
  // Parsed line by line, so that an unclosed quotation mark cannot swallow the rows below it.
  const [headings = [], ...rows] = readFileSync(shippedFile(`catalogue/${name}.csv`), 'utf8')
    .split(/[\r\n]/)
    .filter(line => !/^\s*(#|$)/.test(line))
    .flatMap(line => parseCsv(line, {delimiter: ','}))
    .map(cells => cells.map(cell => String(cell).trim()));
  return rows.map((cells): CatalogueRow => {
    if (cells.length !== headings.length) {
      throw new Error(`${name}.csv: expected ${headings.length} cells in "${cells.join()}"`);
    }
    return Object.fromEntries(headings.map((heading, at) => [heading, cells[at] || undefined]));
  });
};

export const listIn = (cell?: string) => cell?.split('|').map(part => part.trim()) ?? [];

export const numberIn = (cell?: string) => (cell === undefined ? undefined : Number(cell));

export const numbersIn = (row: CatalogueRow) =>
  Object.fromEntries(
    Object.entries(row).flatMap(([column, cell]) => (cell ? [[column, Number(cell)]] : [])),
  );

export const subjectsIn = (cell?: string) =>
  listIn(cell).map(subject => {
    const [id = '', aboveDailyMg] = subject.split('>');
    return {id, aboveDailyMg: numberIn(aboveDailyMg)};
  });
