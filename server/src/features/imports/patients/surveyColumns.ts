import type {Problem} from '../../../../../contract/problems/problems';
import type {ColumnField} from '../../../../../contract/schemas/imports';
import {cellsOf, RowFault} from '../cells/cells';
import {readDate, surveyDates} from '../cells/dates';
import type {PlanRequest} from '../plan';
import type {Table} from '../spreadsheet/readTable';
import type {SheetRow} from '../spreadsheet/sheet';

const DATE_FIELDS = ['dob', 'dobOrAge', 'lastVisitDate'] as const;

const NEEDS: [Problem['code'], ColumnField[]][] = [
  ['import_needs_name', ['name', 'firstName', 'lastName']],
  ['import_needs_sex', ['sex', 'ageAndSex']],
  ['import_needs_birth', ['dob', 'age', 'dobOrAge', 'ageAndSex']],
];

export type ColumnSurvey = ReturnType<typeof surveyColumns>;

/** What must be settled for whole columns before any row is read. */
export const surveyColumns = (table: Table, {choices, clinic}: PlanRequest) => {
  const surveyField = (field: ColumnField) => {
    const columns = table.columnsOf.get(field) ?? [];
    const cells = columns.flatMap(at => table.rows.map(row => row.cells[at] ?? ''));
    return {field, column: table.headings[columns[0] ?? 0] ?? '', ...surveyDates(cells, clinic)};
  };
  const surveys = DATE_FIELDS.map(surveyField);
  const deathOrder =
    [surveyField('diedOn'), ...surveys].find(({order}) => order)?.order ?? choices.dateOrder;
  const {unclear = null, column = ''} = surveys.find(survey => survey.unclear) ?? {};
  const questions = NEEDS.filter(
    ([, fields]) => !fields.some(field => table.columnsOf.has(field)),
  ).map(([code]): Problem => ({code}));
  if (unclear && !choices.dateOrder) {
    questions.push({code: 'import_needs_date_order', values: {column, example: unclear.text}});
  }
  return {
    question: questions[0],
    dates: {unclearDate: unclear, hasShortYears: surveys.some(survey => survey.hasShortYears)},
    checkNotSwapped: (row: SheetRow) => {
      for (const {field, swapped} of surveys) {
        if (cellsOf(table, row, field).some(cell => swapped.has(cell))) {
          throw new RowFault({code: 'import_date_swapped'}, field);
        }
      }
    },
    /** Undefined unless the row gives a date that can be read only one way. */
    readDeathDate: (row: SheetRow) => {
      const [text] = cellsOf(table, row, 'diedOn');
      const readings = text ? readDate(text, clinic) : {};
      const isClear = deathOrder || readings.dayFirst === readings.monthFirst;
      return isClear ? readings[deathOrder ?? 'dayFirst'] : undefined;
    },
    // With no order found and none asked for, every date of the column reads the same both ways.
    orderOf: (field: ColumnField) =>
      surveys.find(survey => survey.field === field)?.order ?? choices.dateOrder ?? 'dayFirst',
  };
};
