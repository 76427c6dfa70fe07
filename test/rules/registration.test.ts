import {expect, test} from 'vitest';

import {birthFrom, findBirthProblem} from '../../contract/rules/patients/age';
import {applyAllergyChange} from '../../contract/rules/patients/allergies';
import {hasWrongLength, toE164} from '../../contract/rules/toE164';
import {patientDetailsInput} from '../../contract/schemas/patients';
import {linkInput} from '../../contract/schemas/signIn';

const TODAY = '2027-03-15';

test.each([
  ['45', '1982-03-15'],
  [' 45 Yrs ', '1982-03-15'],
  ['0.5', '2026-09-15'],
  ['1,5', '2025-09-15'],
  ['0', TODAY],
  ['9m', '2026-06-15'],
  ['1y 6m', '2025-09-15'],
  ['1Y6M', '2025-09-15'],
  ['2 months 10 days', '2027-01-05'],
  ['30m', '2024-09-15'],
  ['45 months', '2023-06-15'],
  ['6w', '2027-02-01'],
  ['10d', '2027-03-05'],
  ['45d', '2027-01-29'],
  ['४५', '1982-03-15'],
  ['௯m', '2026-06-15'],
  ['१ साल ६ महीने', '2025-09-15'],
  ['3 हफ़्ते', '2027-02-22'],
])('an age of "%s" means born on %s', (age, dob) => {
  expect(birthFrom({age}, TODAY)).toEqual({dob, dobIsEstimate: true});
});

test.each([
  'm',
  '45 M',
  '1y 6',
  '6m 1y',
  '2m 3m',
  '4 5',
  '-3',
  '9x',
  '121',
  '1e2',
  '1.2.3',
  '1/2',
  '.',
])('"%s" is refused as an age', age => {
  expect(patientDetailsInput.shape.age.safeParse(age).error.issues[0].message).toBe(
    'age_unreadable',
  );
});

test.each([
  ['45', '2027-03-02', 'age_disagrees'],
  ['9m', '2018-03-15', 'age_disagrees'],
  ['45', '1980-07-01', undefined],
  ['1', '2025-04-01', undefined],
  ['', '2027-03-16', 'dob_in_future'],
])('an age of "%s" beside %s gives %s', (age, dob, problem) => {
  expect(findBirthProblem({age, dob}, TODAY)).toBe(problem);
});

test.each([
  ['IN', '98220 5550', true],
  ['IN', '98220 555011', true],
  ['IN', '9822 0555', true],
  ['IN', '+91 70123 4567', true],
  ['IN', '098220 55501', false],
  ['IN', '91 98220 55501', false],
  ['IN', '020 2612 3456', false],
  ['GB', '07400 12345', true],
  ['GB', '07700 900123', false],
  ['AE', '050 123 456', true],
])('in %s, %s has a digit missing or extra: %s', (country, typed, isWrong) => {
  expect(hasWrongLength(toE164(typed, country))).toBe(isWrong);
});

test.each(['deva', 'beng', 'guru', 'gujr', 'orya', 'tamldec', 'telu', 'knda', 'mlym', 'arabext'])(
  'phones, codes and dates are read in %s digits',
  numberingSystem => {
    const {format} = new Intl.NumberFormat('en', {numberingSystem});
    const write = text => text.replace(/\d/g, format);
    expect(write('1')).not.toBe('1');
    expect(toE164(write('98765 43210'), 'IN')).toBe('+919876543210');
    expect(linkInput.parse({code: write('012 789')})).toEqual({code: '012789'});
    expect(linkInput.parse({dob: write('1986-05-23')})).toEqual({dob: '1986-05-23'});
  },
);

test('removing the last allergy says "None known" only when told to', () => {
  const mistaken = applyAllergyChange({allergies: [], allergiesAsked: false}, {add: ['Egg']});
  expect(applyAllergyChange(mistaken, {remove: ['egg']}).allergiesAsked).toBe(false);
  const noneKnown = applyAllergyChange(mistaken, {remove: ['egg'], noneKnown: true});
  expect(noneKnown).toEqual({allergies: [], allergiesAsked: true});
  expect(applyAllergyChange(noneKnown, {remove: ['egg']})).toEqual(noneKnown);
});

const NOT_ASKED = {allergies: [], allergiesAsked: false};

test.each(['nil', 'N.K.D.A', 'No known allergies', 'कोई नहीं', 'இல்லை', 'নেই', 'ਨਹੀਂ', 'ledu'])(
  'an allergy typed as "%s" means none known, and removes none',
  text => {
    const add = [text];
    expect(applyAllergyChange(NOT_ASKED, {add})).toEqual({allergies: [], allergiesAsked: true});
    const allergic = {allergies: ['Egg'], allergiesAsked: true};
    expect(applyAllergyChange(allergic, {add})).toEqual(allergic);
  },
);

test.each([
  'None except penicillin',
  'Non-veg food',
  'Unknown drug',
  'Allergic, drug not known',
  'Allergic to a medicine not known',
  'Past drug reaction not identified',
  'Non-specific drug allergy',
  'Drug allergy. No food allergy',
  'Allergy present - drug not known',
  'दवा से एलर्जी है ज्ञात नहीं',
])('an allergy typed as "%s" is kept', text => {
  expect(applyAllergyChange(NOT_ASKED, {add: [text]}).allergies).toEqual([text]);
});
