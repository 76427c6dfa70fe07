/** `number` is the row's place as a spreadsheet program shows it. */
export type SheetRow = {number: number; cells: string[]};

export type Sheet = {
  index: number;
  sheets: {index: number; name: string}[];
  isDelimited: boolean;
  rows: Iterable<SheetRow> | AsyncIterable<SheetRow>;
};

/** Says how much some first rows look like the list that is wanted. */
export type RateRows = (rows: string[][]) => number;

/** Headings are looked for this far down. */
export const TOP_ROWS = 30;
