import type {ColumnField} from '../../../../../contract/schemas/imports';
import {RowFault} from '../cells/cells';
import type {Table} from '../spreadsheet/readTable';

const AMOUNT_FIELDS: ColumnField[] = ['strength', 'defaultDose'];
const FIELDS_WITH_FIGURES: ColumnField[] = [...AMOUNT_FIELDS, 'name', 'composition'];

/** A number with a point or comma in it, and the unit after it. */
const FIGURE =
  /(?<![\d.,])\d+(?:[.,]\d+)+(?:e[+-]\d\d?)?(?= ?(%|(?:m?c?gm?|µg|ml|m?iu|ui|units?)\b)?)/gi;
const DECIMAL = /^\d+([.,])\d+(?:e[+-]\d+)?$/i;
/** Its mark could stand before thousands or before decimals. */
const EITHER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED = /^([1-9]\d{0,2}([.,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;
const PADDED_TO_THREE = /^(?:0|\d{4,})[.,]\d\d0$/;

type Style = {decimalMarks: Set<string>; isPadded: boolean};

/** In a name, "6,11" with no unit may be a list. */
const isAmount = (field: ColumnField, unit?: string) =>
  Boolean(unit) || AMOUNT_FIELDS.includes(field);

const surveyStyle = ({rows, columnsOf}: Table): Style => {
  const style = {decimalMarks: new Set<string>(), isPadded: false};
  for (const field of FIELDS_WITH_FIGURES) {
    const cells = (columnsOf.get(field) ?? []).flatMap(at => rows.map(row => row.cells[at] ?? ''));
    for (const [figure, unit] of cells.join('\n').matchAll(FIGURE)) {
      const mark = DECIMAL.exec(figure)?.[1];
      if (mark && !EITHER.test(figure) && isAmount(field, unit)) {
        style.decimalMarks.add(mark);
        style.isPadded ||= PADDED_TO_THREE.test(figure);
      }
    }
  }
  return style.decimalMarks.size > 0 ? style : {...style, decimalMarks: new Set('.')};
};

const asDecimal = (figure: string) => String(Number(figure.replace(',', '.')));

const asGrouped = (figure: string) =>
  figure.replace(GROUPED, (_, whole: string, _mark, decimals = '0') =>
    asDecimal(`${whole.replace(/\D/g, '')}.${decimals}`),
  );

/** Thousands end in a zero (1,250) and decimals do not (3.125). The sheet's style must agree. */
const readEither = (figure: string, unit: string, {decimalMarks, isPadded}: Style) => {
  const hasDecimalMark = decimalMarks.has(figure.replace(/\d/g, ''));
  const isRound = figure.endsWith('0');
  if (/^[g%]/i.test(unit) || (hasDecimalMark && (isPadded || !isRound))) {
    return asDecimal(figure);
  }
  return isRound && (!hasDecimalMark || /^[iu]/i.test(unit)) ? asGrouped(figure) : undefined;
};

/**
 * Returns a function that writes a cell's numbers with a decimal point and no separators. The rest
 * of the sheet shows what "1.000" means; where it does not, the row fails.
 */
export const createFigureReader = (table: Table) => {
  const style = surveyStyle(table);
  const readFigure = (figure: string, unit: string, field: ColumnField) => {
    if (!EITHER.test(figure)) {
      return DECIMAL.test(figure) && isAmount(field, unit) ? asDecimal(figure) : asGrouped(figure);
    }
    const read = readEither(figure, unit, style);
    if (!read) {
      throw new RowFault({code: 'import_number_unclear', values: {number: figure}}, field);
    }
    return read;
  };
  return (cell: string, field: ColumnField) =>
    FIELDS_WITH_FIGURES.includes(field)
      ? cell.replace(FIGURE, (figure, unit = '') => readFigure(figure, unit, field))
      : cell;
};
