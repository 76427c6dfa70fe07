import {Uint8ArrayReader, Uint8ArrayWriter, ZipWriter} from '@zip.js/zip.js';
import {writeXlsx} from 'hucre/xlsx';
import {describe, expect, test} from 'vitest';

import {read} from './readSheet';

const readCell = async (heading, cell, choices) => {
  const row = {Name: 'Asha', Sex: 'f', Age: '30', [heading]: cell};
  const {saved, problems} = await read(
    `${Object.keys(row)}\n"${Object.values(row).join('","')}"`,
    choices,
  );
  return saved[0] ?? {problem: problems[0].code};
};

const refusalOf = content => read(content).catch(({status, body}) => `${status} ${body.code}`);

const CLEAN = 'Name,Sex,DOB,Phone\nJosé D’Sá,M,1981-04-23,9876543210\nZoë Rao,F,1990-06-05,\n';
const PEOPLE = [
  {name: 'José D’Sá', sex: 'm', dob: '1981-04-23', phone: '+919876543210'},
  {name: 'Zoë Rao', sex: 'f', dob: '1990-06-05', phone: null},
];

describe('files as people save them', () => {
  test.each([
    ['semicolons', CLEAN.replaceAll(',', ';')],
    ['a separator line', `sep=|\r\n${CLEAN.replaceAll(',', '|')}`],
    ['a byte-order mark', `\ufeff${CLEAN}`],
    ['UTF-16 with tabs', Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
    ['Windows-1252', Buffer.from(CLEAN.replace('’', '\x92'), 'latin1')],
    ['titles with commas', `${'Rao Clinic, Pune\n'.repeat(6)}\n${CLEAN.replaceAll(',', ';')}`],
    ['blank rows and a total', `${CLEAN.replaceAll('\n', '\n,,,\n\n')}Total,2`],
    ['headings on each page', CLEAN.replace('Zoë', 'Name,Sex,DOB,Phone\nZoë')],
    ['other headings', CLEAN.replace(/.*/, "PATIENT'S NAME, gender ,D.O.B. (ymd),Mobile No.")],
  ])('%s', async (_name, content) => {
    expect(await read(content)).toMatchObject({saved: PEOPLE, failed: 0});
  });

  test('Windows-1252 keeps its rarer letters', async () => {
    const {saved} = await read(Buffer.from('Name,Sex,Age\n\x8aimon C\x9cur,M,30\n', 'latin1'));
    expect(saved).toMatchObject([{name: 'Šimon Cœur'}]);
  });

  test('a name in another code page fails instead of being saved garbled', async () => {
    const ivanInWindows1251 = Buffer.from('Name,Sex,Age\n\xc8\xe2\xe0\xed,M,30\n', 'latin1');
    expect(await read(ivanInWindows1251)).toMatchObject({
      saved: [],
      problems: [{code: 'import_letters_lost'}],
    });
  });

  test('a workbook with a cover sheet, real dates and phones as numbers', async () => {
    const rows = [
      ['Register'],
      ['First name', 'Surname', 'Sex', 'DOB', 'Phone'],
      ['José', 'D’Sá', 'Male', new Date('1981-04-23'), 9876543210],
      ['Zoë', 'Rao', 'female', 33029],
    ];
    const bytes = await writeXlsx({
      sheets: [
        {name: 'Notes', rows: [['Hello']]},
        {name: 'List', rows},
      ],
    });
    expect(await read(bytes)).toMatchObject({saved: PEOPLE, preview: {sheet: 1}});
  });

  test('a file with no headings keeps its first row', async () => {
    const choices = {hasHeadings: false, columns: ['name', 'sex', 'dob', 'phone']};
    expect((await read(CLEAN.replace(/.*\n/, ''), choices)).saved).toMatchObject(PEOPLE);
  });

  test('what cannot be read is refused with its cause', async () => {
    const zip = new ZipWriter(new Uint8ArrayWriter(), {level: 0, useWebWorkers: false});
    await zip.add('xl/sharedStrings.xml', new Uint8ArrayReader(new Uint8Array(1000)));
    const swollen = Buffer.from(await zip.close());
    swollen.writeUInt32LE(2 ** 30, swollen.indexOf('PK\x01\x02') + 24);
    expect(await refusalOf(swollen)).toBe('413 import_unpacks_too_large');
    expect(await refusalOf(`Name\n${'a\n'.repeat(500_001)}`)).toBe('413 import_too_many_rows');
    expect(await refusalOf(CLEAN.replace('José', '"José'))).toBe('400 import_quote_open');
    expect(await refusalOf('Name,Sex,Age\n')).toBe('400 import_no_rows');
    expect(await refusalOf('PK\x03\x04 cut off')).toBe('415 import_not_a_sheet');
    expect(await refusalOf(Buffer.from('d0cf11e0a1b1', 'hex'))).toBe('415 import_old_or_locked');
  });
});

test.each([
  ...['23/04/1981', '4/23/81', '23.4.1981', '23-Apr-81', 'April 23rd, 1981', '19810423', '29699']
    .concat(
      '1981/04/23 00:00:00',
      'Thursday, 23 April 1981',
      '1981-04-22T18:30:00.000Z',
      '२३/०४/१९८१',
    )
    .map(cell => ['DOB', cell, {dob: '1981-04-23', dobIsEstimate: false}]),
  ['DOB', '23/04/26', {dob: '2026-04-23'}],
  ['DOB', '23/04/27', {dob: '1927-04-23'}],
  ['DOB', '1981', {dob: '1981-07-01', dobIsEstimate: true}],
  ['DOB', '31/02/1981', {problem: 'date_invalid'}],
  ['DOB', '45', {problem: 'date_invalid'}],
  ['DOB', '2030-01-01', {problem: 'dob_in_future'}],
  ['Age', '42 yrs', {dob: '1985-01-07', dobIsEstimate: true}],
  ['Age', '1y 6m', {dob: '2025-07-07'}],
  ['Age', '5 days', {dob: '2027-01-02'}],
  ['Age', '30-35', {problem: 'import_age_unknown'}],
  ...['1', 'U', 'Unknown', 'x', ''].map(cell => ['Sex', cell, {problem: 'import_sex_unknown'}]),
  ['Sex', 'Transgender', {sex: 'other'}],
  ['Name', '???? ???', {problem: 'import_letters_lost'}],
  ['Name', '#REF!', {problem: 'import_formula_failed'}],
  ...['098765 43210', '919876543210', '9876543210.0', '9,876,543,210', '9.876543210E+09']
    .concat('9876543210 / 9123456789', "'+919876543210")
    .map(cell => ['Phone', cell, {phone: '+919876543210'}]),
  ['Phone', '447911123456', {phone: '+447911123456'}],
  ['Phone', 'N/A', {phone: null}],
  ['Phone', '9.87654E+09', {problem: 'import_digits_lost'}],
  ['Phone', '12345', {problem: 'phone_invalid'}],
  [
    'Allergies',
    'Penicillin (rash, fever); sulfa',
    {allergies: ['Penicillin (rash, fever)', 'sulfa']},
  ],
  ...['NKDA', 'N.K.D.A.', 'NKDA/NKFA', 'None.', 'Not any', 'Nil known', 'Nothing', '-ve', 'NAD']
    .concat('No known drug allergies', 'No H/O allergy', 'Not allergic to any medicine', 'Denies')
    .concat('None reported', 'Nil significant', 'koi nahi', 'कोई एलर्जी नहीं है', 'नाही')
    .map(cell => ['Allergies', cell, {allergies: [], allergiesAsked: true}]),
  ...['', '?', 'N/A', 'Not known.', 'Not sure', "Don't know", 'No information', 'पता नहीं'].map(
    cell => ['Allergies', cell, {allergies: [], allergiesAsked: false}],
  ),
  ...[
    'No penicillin',
    'None except sulfa',
    'Yes',
    '+ve',
    'Drug allergy',
    'Unknown drug',
    'Non-veg food',
  ].map(cell => ['Allergies', cell, {allergies: [cell]}]),
])('%s "%s"', async (heading, cell, expected) => {
  expect(await readCell(heading, cell)).toMatchObject(expected);
});

describe('day or month first', () => {
  const born = (...dates) =>
    ['Name,Sex,DOB', ...dates.map((date, at) => `P${at},f,${date}`)].join('\n');

  test('one telling date decides for the whole column', async () => {
    expect((await read(born('03/04/1981', '04/23/1981'))).saved[0].dob).toBe('1981-03-04');
    expect((await read(born('03/04/1981', '23/04/1981'))).saved[0].dob).toBe('1981-04-03');
  });

  test.each([[['03/04/1981']], [['03/04/1981', '23/04/1981', '04/23/1981']]])(
    '%s is asked about',
    async dates => {
      expect(await read(born(...dates))).toMatchObject({
        saved: [],
        question: {code: 'import_needs_date_order'},
      });
      expect((await read(born(...dates), {dateOrder: 'monthFirst'})).saved[0].dob).toBe(
        '1981-03-04',
      );
    },
  );
});

test('a row whose cells have shifted fails', async () => {
  const {problems} = await read('Name,Sex,Age,Address,Allergies\nAsha,f,30,4, Hill Road,Sulfa');
  expect(problems).toMatchObject([{row: 2, code: 'import_extra_cells'}]);
});

test('age and sex may share a column', async () => {
  const {saved} = await read('Name,Age/Sex\nAsha,30/F\nRavi,M 6 months');
  expect(saved).toMatchObject([
    {sex: 'f', dob: '1997-01-07'},
    {sex: 'm', dob: '2026-07-07'},
  ]);
});

test('an age column takes its unit from its heading', async () => {
  expect((await read('Name,Sex,Age (months)\nAsha,f,6')).saved[0].dob).toBe('2026-07-07');
  expect((await read('Name,Sex,Age (years),Age (months)\nAsha,f,1,6')).saved[0].dob).toBe(
    '2025-07-07',
  );
});

test('dates that a spreadsheet converted in the wrong order fail', async () => {
  const dates = ['23/04/1981', ...[2, 3, 4, 5, 6].map(month => new Date(`1990-0${month}-01`))];
  const rows = [['Name', 'Sex', 'DOB'], ...dates.map(date => ['Asha', 'f', date])];
  const {saved, problems} = await read(await writeXlsx({sheets: [{name: 'List', rows}]}));
  expect(saved).toMatchObject([{dob: '1981-04-23'}]);
  expect(problems.map(({code}) => code)).toEqual(Array(5).fill('import_date_swapped'));
});
