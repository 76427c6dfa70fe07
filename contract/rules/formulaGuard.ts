// Text that already starts with apostrophes gets one more, so that the guard can always be undone.
const NEEDS_GUARD = /^'*[=+\-@\t\r＝＋－＠]/;

/** Keeps a spreadsheet from running a cell as a formula. */
export const guardCell = (text: string) => (NEEDS_GUARD.test(text) ? `'${text}` : text);

export const unguardCell = (cell: string) =>
  cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;
