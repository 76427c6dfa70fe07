import {afterEach, expect, test, vi} from 'vitest';

import '../../src/features/localisation/addAllEnglish';
import {createFormats} from '../../src/features/localisation/createFormats';
import {english} from '../../src/features/localisation/en/english';
import {hindi} from '../../src/features/localisation/hi/hindi';
import {translator} from '../../src/features/localisation/translator';
import {parseTypedDate, maskTypedDate} from '../../src/shared/ui/fields/typedDate';

const formats = createFormats(translator.getFixedT('en'), 'en');

const outline = (texts, path) =>
  typeof texts === 'string'
    ? [[path, ...new Set(texts.match(/(?<={{)\w+/g)?.sort())].join(' ')]
    : Object.entries(texts).flatMap(([key, inner]) => outline(inner, `${path}.${key}`));

afterEach(() => vi.unstubAllEnvs());

test.each(Object.keys(english))('Hindi has every key and placeholder of %s', namespace => {
  expect(outline(hindi[namespace], namespace).sort()).toEqual(
    outline(english[namespace], namespace).sort(),
  );
});

test.each(['Pacific/Kiritimati', 'America/Sao_Paulo', 'Pacific/Pago_Pago'])(
  'dates and clinic times read the same on a device in %s',
  zone => {
    vi.stubEnv('TZ', zone);
    expect(formats.date('2018-11-04')).toBe('4 Nov 2018');
    expect(formats.dateTime('2026-03-31T19:00:00Z', 330)).toBe('1 Apr 2026, 12:30\u00a0am');
    expect(formats.day('2026-03-01', '2026-02-28')).toBe('Tomorrow');
  },
);

test.each([
  ['2026-06-14', '1 day'],
  ['2025-01-15', '17 months'],
  ['1990-06-16', '35 years'],
  ['1990-06-15', '36 years'],
])('someone born on %s is %s old on 15 June 2026', (dob, age) => {
  expect(formats.age(dob, '2026-06-15')).toBe(age);
});

test.each(['03041990', '3/4/1990', '3.4.1990', '1990-04-03', '०३०४१९९०'])(
  '%s is read as 3 April 1990',
  typed => {
    expect(parseTypedDate(maskTypedDate(typed))).toBe('1990-04-03');
  },
);

test.each(['31021990', '3/4/90', ''])('"%s" is not taken for a date', typed => {
  expect(parseTypedDate(maskTypedDate(typed))).toBeUndefined();
});
