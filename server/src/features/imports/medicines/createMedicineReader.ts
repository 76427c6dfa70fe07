import {hasKind} from '../../../../../contract/rules/directions/grammar/clause';
import {parseClauses} from '../../../../../contract/rules/directions/grammar/parseClauses';
import {statesTiming} from '../../../../../contract/rules/directions/meaning/splitSteps';
import {isCode} from '../../../../../contract/rules/medicines/isCode';
import {isSystemic, readRoute} from '../../../../../contract/rules/medicines/routes';
import type {ColumnField} from '../../../../../contract/schemas/imports';
import {
  createMedicineInput,
  type CreateMedicineInput,
} from '../../../../../contract/schemas/medicines';
import {cellsOf, checked, legible, RowFault, withUnit} from '../cells/cells';
import {readDays} from '../cells/durations';
import type {Table} from '../spreadsheet/readTable';
import type {SheetRow} from '../spreadsheet/sheet';
import {createFigureReader} from './createFigureReader';
import {isUnitHeading} from './medicineHeadings';
import {splitFormulations} from './splitFormulations';

// A spreadsheet takes a frequency of 1-1-1 for 1 January 2001, and a dose of 1/2 for a day in the year.
const BECAME_A_DATE =
  /^(?:\d{4}-\d\d-\d\d|\d\d?[-/.]\d\d?[-/.]\d{4}|0\d[-/.]0\d[-/.]0\d|\d\d?-(?:jan|feb|mar|apr)(?:-\d+)?)$/i;
const UNIT_OF_STRENGTH = /^(?:%|(?:m?c?gm?|[µμ]g|m?iu)\b)/i;

const isFrequency = (text: string) => {
  const {clauses, rest} = parseClauses(text);
  const first = clauses.slice(0, 1);
  return (
    !rest &&
    !Number(text) &&
    (statesTiming(first) || hasKind(first, 'asNeeded', 'multiplier', 'either'))
  );
};

/** A column headed "Dosage" holds "1 tablet" in one clinic, and "1-0-1" or "1 tab BD" in the next. */
const splitDosage = (dosage: string) => {
  const words = dosage.split(' ');
  const at = words.findIndex((_, from) => isFrequency(words.slice(from).join(' ')));
  return at < 0 ? [dosage] : [words.slice(0, at).join(' '), words.slice(at).join(' ')];
};

/** A spreadsheet stores a cream's 2% as 0.02. */
const hasLostPercent = ({name, form, strength}: CreateMedicineInput) => {
  const route = /^0\.\d+$/.test(strength ?? '') && readRoute(`${name} ${form}`);
  return route && route !== 'inhaled' && !isSystemic(route);
};

/** Returns the reader of a sheet's rows. A row that lists formulations is several medicines. */
export const createMedicineReader = (table: Table) => {
  const readFigures = createFigureReader(table);
  const unitHeadings = table.headings.filter(isUnitHeading);
  const complete = (cell: string, heading: string) =>
    unitHeadings.includes(heading) && !UNIT_OF_STRENGTH.test(cell) ? '' : withUnit(cell, heading);

  return (row: SheetRow) => {
    const all = (field: ColumnField) =>
      cellsOf(table, row, field, field === 'strength' ? complete : withUnit).map(cell => {
        if (BECAME_A_DATE.test(cell)) {
          throw new RowFault({code: 'import_became_date'}, field);
        }
        return readFigures(legible(cell.replace(/\s+/g, ' ').normalize(), field), field);
      });
    const composition = all('composition')
      .filter(cell => !isCode(cell))
      .join(' + ');
    const [name = composition] = all('name');
    const [defaultDays] = all('defaultDays').map(readDays);
    if (Number.isNaN(defaultDays)) {
      throw new RowFault({code: 'import_days_unknown'}, 'defaultDays');
    }
    const [[dosage], [frequency]] = [all('defaultDose'), all('defaultFrequency')];
    const medicine = checked(table, createMedicineInput, {
      name,
      composition,
      form: all('form')[0] ?? '',
      strength: all('strength').join(' ').trim(),
      defaultDose: dosage,
      defaultFrequency: frequency,
      defaultDays: defaultDays || undefined,
      defaultInstructions: all('defaultInstructions').join('. '),
    });
    if (hasLostPercent(medicine)) {
      throw new RowFault({code: 'import_unit_missing'}, 'strength');
    }
    if (dosage && !frequency) {
      [medicine.defaultDose, medicine.defaultFrequency] = splitDosage(dosage);
    }
    const kinds = splitFormulations(cellsOf(table, row, 'formulations').join('\n')).map(kind =>
      checked(table, createMedicineInput, {
        ...medicine,
        ...kind,
        name: [name, kind.strength, kind.form].filter(Boolean).join(' '),
        composition: composition || name,
      }),
    );
    return kinds.length > 0 ? kinds : [medicine];
  };
};
