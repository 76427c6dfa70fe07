import {allergiesAtRegistration} from '../../../../../contract/rules/patients/allergies';
import {addConditionInput, MAX_ACTIVE_CONDITIONS} from '../../../../../contract/schemas/chart';
import {instantInput, textInput} from '../../../../../contract/schemas/common';
import type {ColumnField} from '../../../../../contract/schemas/imports';
import {registerPatientInput, type Sex} from '../../../../../contract/schemas/patients';
import {cellsOf, checked, isMarkedDead, legible, RowFault, saysNo, withUnit} from '../cells/cells';
import {readDate} from '../cells/dates';
import {asTyped, readPhones} from '../cells/numbers';
import type {ClinicFacts} from '../plan';
import type {Table} from '../spreadsheet/readTable';
import type {SheetRow} from '../spreadsheet/sheet';
import {readAllergies} from './readAllergies';
import {type Cell, readBirth} from './readBirth';
import {conditionsNotIn, readConditionCell} from './readConditionCell';
import type {ColumnSurvey} from './surveyColumns';

export type FilePatient = ReturnType<typeof readPatient>;

const SEX_SPELLINGS: [Sex, RegExp][] = [
  ['m', /^(?:m|male|man|boy|mch|पुरुष|पुरूष|पु)\.?$/i],
  ['f', /^(?:f|fem|female|woman|girl|fch|महिला|स्त्री)\.?$/i],
  ['other', /^(?:[ot]|tg|others?|trans(?:gender)?|third gender|non.?binary|intersex|अन्य)$/i],
];
const AGE_AND_SEX = /^(?:([^\d\s/,-]+)[\s/,-]*(\d.*)|(\d.*?)[\s/,-]*([^\d\s/,-]+))$/;
// Not inside brackets: "Penicillin (rash, swelling)" is one allergy.
const BETWEEN_ALLERGIES = /[\r\n]|[,;|](?![^()]{0,200}\))/;
const LINE_BREAK = /[\r\n]+/;
const OWN_CODE = /^P-\d{6,8}$/;

const rowInput = registerPatientInput.safeExtend({
  oldNumber: textInput(100).array().max(50),
  conditions: addConditionInput.shape.text.array().max(MAX_ACTIVE_CONDITIONS),
});

const split = (cells: string[], separator: RegExp) =>
  cells
    .flatMap(cell => cell.split(separator))
    .map(part => part.trim())
    .filter(Boolean);

const oneLine = (text: string) => text.replace(/\s+/g, ' ').normalize();

const joinName = (whole: string[], first: string[], rest: string[]) => {
  if (first.length > 0) {
    return whole[0] ?? [...first, ...rest].join(' ');
  }
  const start = whole.join(' ');
  return [start, ...rest.filter(part => !`${start} `.includes(` ${part} `))].join(' ').trim();
};

const readSex = (cell?: Cell) => {
  const [sex] =
    SEX_SPELLINGS.find(([, spelling]) => spelling.test(cell?.text.normalize('NFKC') ?? '')) ?? [];
  if (!sex) {
    throw new RowFault({code: 'import_sex_unknown'}, cell?.field ?? 'sex');
  }
  return sex;
};

/** Throws a `RowFault`. The text of our own export is taken exactly as it stands. */
export const readPatient = (
  table: Table,
  row: SheetRow,
  {orderOf, checkNotSwapped, readDeathDate}: ColumnSurvey,
  clinic: ClinicFacts,
) => {
  checkNotSwapped(row);
  const all = (field: ColumnField) => cellsOf(table, row, field);
  const cell = (field: ColumnField, text = all(field)[0]) => (text ? {text, field} : undefined);
  const flag = (field: ColumnField) => all(field).map(text => !saysNo(text))[0];
  const isExported = table.columnsOf.has('allergiesAsked');

  const name = isExported
    ? (row.cells[table.fields.indexOf('name')] ?? '')
    : oneLine(joinName(all('name'), all('firstName'), [...all('middleName'), ...all('lastName')]));
  const nameField = table.columnsOf.has('name') ? 'name' : 'firstName';
  if (!name) {
    throw new RowFault({code: 'required'}, nameField);
  }

  const both = AGE_AND_SEX.exec(all('ageAndSex')[0]?.slice(0, 50) ?? '') ?? [];
  const sex = readSex(cell('sex') ?? cell('ageAndSex', both[1] ?? both[4]));
  const date = cell('dob') ?? cell('dobOrAge');
  const age =
    cell('age', cellsOf(table, row, 'age', withUnit).join(' ')) ??
    cell('ageAndSex', both[2] ?? both[3]);
  const birth = readBirth({date, age}, orderOf(date?.field ?? 'dob'), clinic);

  const [lastVisit] = all('lastVisitDate').filter(text => !saysNo(text));
  const lastVisitDate = lastVisit ? readDate(lastVisit, clinic)[orderOf('lastVisitDate')] : null;
  if (lastVisitDate === undefined) {
    throw new RowFault({code: 'date_invalid'}, 'lastVisitDate');
  }

  const listed = split(all('allergies'), LINE_BREAK);
  const exportedAllergies = listed.length > 0 || flag('allergiesAsked') ? listed : null;
  const address = [...new Set(all('address'))].join(', ');
  const input = checked(table, rowInput, {
    name: isExported ? name : legible(name, nameField),
    sex,
    dob: birth.dob,
    address: isExported ? address : oneLine(address.replace(/,?[\r\n]+/g, ', ')),
    allergies: isExported
      ? exportedAllergies
      : readAllergies(split(all('allergies'), BETWEEN_ALLERGIES).map(oneLine)),
    conditions: all('conditions').flatMap(text => readConditionCell(legible(text, 'conditions'))),
    oldNumber: split(all('oldNumber'), LINE_BREAK).map(text => asTyped(text, 'oldNumber')),
  });
  const [phone = null, ...laterPhones] = readPhones(all('phone'), clinic.country);

  return {
    exportedId: all('id')[0],
    code: all('code').find(code => OWN_CODE.test(code)),
    formerCodes: [...new Set(input.oldNumber)],
    name: input.name,
    sex,
    dob: birth.dob,
    dobIsEstimate: flag('dobIsEstimate') ?? birth.dobIsEstimate,
    phone,
    otherPhones: [
      ...laterPhones,
      ...readPhones(split(all('otherPhones'), LINE_BREAK), clinic.country),
    ],
    address: input.address ?? '',
    language: /^(?:hi|hin|hindi|हिंदी|हिन्दी)$/i.test(all('language')[0] ?? '')
      ? ('hi' as const)
      : undefined,
    ...allergiesAtRegistration(input.allergies),
    conditions: conditionsNotIn(input.conditions, []),
    wantsNotices: flag('wantsNotices'),
    lastVisitDate,
    isDead: isMarkedDead(table, row),
    diedOn: readDeathDate(row),
    createdAt: all('createdAt').find(text => instantInput.safeParse(text).success),
  };
};
