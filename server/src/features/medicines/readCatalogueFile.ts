import {readFileSync} from 'node:fs';

import {parse} from 'csv-parse/sync';

import {shippedFile} from '../../shippedFile';

/** An empty cell is left out. */
export type CatalogueRow = Partial<Record<string, string>>;

export const readCatalogueFile = (name: string) =>
  parse<CatalogueRow>(readFileSync(shippedFile(`catalogue/${name}.csv`)), {
    bom: true,
    columns: true,
    comment: '#',
    comment_no_infix: true,
    skip_empty_lines: true,
    trim: true,
    cast: cell => cell || undefined,
  });

export const listIn = (cell?: string) => cell?.split('|').map(part => part.trim()) ?? [];

export const numberIn = (cell?: string) => (cell === undefined ? undefined : Number(cell));
