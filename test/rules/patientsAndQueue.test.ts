import {getCountries, getCountryCallingCode} from 'libphonenumber-js/min';
import {expect, test} from 'vitest';

import {ageOn, birthFrom} from '../../contract/rules/patients/age';
import {searchPatients} from '../../contract/rules/patients/searchPatients';
import {positionBehind} from '../../contract/rules/queue/positions';

test.each([
  ['2027-02-20', 8, 'days'],
  ['2026-08-28', 6, 'months'],
  ['2025-03-01', 23, 'months'],
  ['2025-02-28', 2, 'years'],
  ['2017-11-01', 9, 'years'],
])('born %s is %i %s old', (dob, count, unit) => {
  expect(ageOn(dob, '2027-02-28')).toEqual({count, unit});
});

test.each(['2028-02-29', '2027-08-31', '2027-01-01'])(
  'an age given on %s reads back the same',
  today => {
    const readBack = ageYears => ageOn(birthFrom({ageYears}, today).dob, today);
    expect([45, 0.5, 0].map(readBack)).toEqual([
      {count: 45, unit: 'years'},
      {count: 6, unit: 'months'},
      {count: 0, unit: 'days'},
    ]);
  },
);

test("the start of a national number finds a phone under every country's calling code", () => {
  const patients = getCountries().map(name => ({
    name,
    code: 'P-000001',
    formerCodes: [],
    phone: `+${getCountryCallingCode(name)}612345678`,
  }));
  expect(searchPatients(patients, '06123', 1000).exact).toHaveLength(patients.length);
});

test.each([
  [0, null, 0],
  [1, null, 10],
  [2, '2027-01-07T09:56:00Z', 26],
  [2, '2027-01-07T09:30:00Z', 20],
])('%i ahead and a consultation since %s is a wait of %i minutes', (ahead, calledAt, minutes) => {
  const pace = {avgConsultMin: 10, now: new Date('2027-01-07T10:00:00Z')};
  expect(positionBehind(ahead, calledAt, pace).estimatedWaitMin).toBe(minutes);
});
