import {readFileSync} from 'node:fs';
import {expect, test} from 'vitest';

import {SMS_TEMPLATES} from '../../server/src/shared/sms/smsTemplates';
import {wordSms} from '../../server/src/shared/sms/wordSms';

const placeholdersOf = wording => wording.match(/\{\w+\}/g).sort();

test('the docs list exactly the wordings that are sent', () => {
  const listed = readFileSync('docs/messages.md', 'utf8').matchAll(/^(\w+)\nen: (.*)\nhi: (.*)$/gm);
  expect(Object.fromEntries([...listed].map(([, name, en, hi]) => [name, {en, hi}]))).toEqual(
    SMS_TEMPLATES,
  );
});

test.each(Object.entries(SMS_TEMPLATES))(
  '%s takes each value once in both languages, and names a patient only by code',
  (name, {en, hi}) => {
    const placeholders = placeholdersOf(en);
    expect([...new Set(placeholdersOf(hi))]).toEqual(placeholders);
    expect(placeholdersOf(hi)).toEqual(placeholders);
    expect(placeholders.filter(each => /patient|name/i.test(each))).toEqual(
      name === 'phoneCode' ? [] : ['{patientCode}'],
    );
  },
);

test('values stay text, on one line, in the order of the wording', () => {
  const {text, values} = wordSms('followUpSet', 'en', {
    date: 'Monday',
    patientCode: 'P-000001',
    clinic: '{date} $&\nClinic',
  });
  expect(text).toBe('{date} $& Clinic (patient P-000001): Your follow-up visit is on Monday.');
  expect(Object.values(values)).toEqual(['{date} $& Clinic', 'P-000001', 'Monday']);
});
