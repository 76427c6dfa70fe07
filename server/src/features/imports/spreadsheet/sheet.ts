/** `number` is the row number as a spreadsheet program shows it. */
export type SheetRow = {number: number; cells: string[]};

export type Sheet = {
  index: number;
  sheets: {index: number; name: string}[];
  isDelimited: boolean;
  rows: Iterable<SheetRow> | AsyncIterable<SheetRow>;
};

/** Scores how well a worksheet's first rows match the expected headings. */
export type RateRows = (rows: string[][]) => number;

/** Headings are looked for this far down. */
export const TOP_ROWS = 30;
