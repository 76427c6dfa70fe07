import fc from 'fast-check';
import {expect, test} from 'vitest';

import {EMPTY_WORDS} from '../../../contract/rules/directions/grammar/parseClauses';
import {quantityOf} from '../../../contract/rules/directions/quantityOf';
import {readDirections} from '../../../contract/rules/directions/readDirections';
import {
  toTypedDirections,
  wordDirections,
} from '../../../contract/rules/directions/wording/wordDirections';
import {directionsSchema} from '../../../contract/schemas/directions';
import {anyDirections} from './anyDirections';
import {PRODUCTS} from './products';

const RUNS = {
  seed: Number(process.env.GRAMMAR_SEED ?? 14),
  numRuns: Number(process.env.GRAMMAR_RUNS ?? 1000),
};

test.each(['en', 'hi'])('the wording in %s reads back as the same directions', language => {
  fc.assert(
    fc.property(anyDirections, directions => {
      const dose = wordDirections(directions, language);
      const reading = readDirections({dose, frequency: '', days: directions.days});
      expect(reading, dose).toEqual({status: 'read', directions});
    }),
    RUNS,
  );
});

test('the fields that the editor writes read back as the same directions', () => {
  fc.assert(
    fc.property(anyDirections, directions => {
      const typed = toTypedDirections(directions);
      expect(readDirections(typed), JSON.stringify(typed)).toEqual({status: 'read', directions});
    }),
    RUNS,
  );
});

const WORDS =
  `0 1 2 3 5 10 500 1/2 ½ .5 2.5 1-0-1 0-0-1 2-0-1 4-3-2-1 1x2 half two - / + x , ( ) % ? mg ml g kg tab
  tabs cap tsp drops units puffs OD BD TDS HS SOS stat q8h once twice times daily weekly monthly day days week
  month hours hourly every each alternate morning night am pm Sunday Monday except and or not no if for a per
  at to in on then after before with food breakfast fever max doses extra taper reduce by repeat left eye IV
  दिन में बार सुबह गोली आधी हर फिर नहीं`.split(/\s+/);

test('no word put into a dose or a frequency is passed over', () => {
  const TYPED = [
    ['2 tablets', 'three times a day'],
    ['1 tablet', '1-0-1'],
    ['500 mg', 'every 8 hours'],
    ['half a tablet', 'once a week'],
    ['1 tab', 'BD for 3 days then OD'],
    ['1 tab', 'when needed, max 3 doses a day'],
    ['दो गोली', 'दिन में तीन बार'],
  ];
  // Words that none of those texts already says or implies.
  const telling = fc.constantFrom(
    ...`not no never without except unless if until double quarter 7 0.75 ml mcg units kg QID q4h stat monthly
    fortnightly alternate before after left IV AF % ? नहीं ढाई छोड़कर`.split(/\s+/),
  );
  const unknown = fc
    .stringMatching(/^[a-z]{5,9}$/)
    .filter(word => !EMPTY_WORDS.split('|').includes(word));
  fc.assert(
    fc.property(
      fc.constantFrom(...TYPED),
      fc.nat(1),
      fc.nat(8),
      fc.oneof(telling, unknown),
      (typed, field, at, word) => {
        const readFields = ([dose, frequency]) =>
          readDirections({dose, frequency, days: 28}, PRODUCTS['500 mg']);
        const changed = typed.with(field, typed[field].split(' ').toSpliced(at, 0, word).join(' '));
        expect(readFields(typed).status).toBe('read');
        expect(readFields(changed), changed.join(' | ')).not.toEqual(readFields(typed));
      },
    ),
    RUNS,
  );
});

test('whatever is read from any text is valid, and its wording means the same', () => {
  const word = fc.oneof(
    {weight: 30, arbitrary: fc.constantFrom(...WORDS)},
    fc.string({unit: 'binary', maxLength: 3}),
  );
  const text = start =>
    fc
      .tuple(fc.constantFrom('', start), fc.array(word, {maxLength: 3}))
      .map(parts => parts.flat().join(' '));
  const typed = fc.record({
    dose: text('1'),
    frequency: text('BD'),
    instructions: text('pc'),
    days: fc.constantFrom(1, 5, 28, 365),
  });
  let readCount = 0;
  fc.assert(
    fc.property(typed, fc.constantFrom(...Object.values(PRODUCTS)), (fields, product) => {
      const {directions, meanings = directions ? [directions] : []} = readDirections(
        fields,
        product,
      );
      for (const meaning of meanings) {
        readCount += 1;
        expect(directionsSchema.parse(meaning)).toEqual(meaning);
        expect(quantityOf(meaning, product)?.amount ?? 1).toBeGreaterThan(0);
        const retyped = toTypedDirections(meaning);
        expect(readDirections(retyped, product), JSON.stringify(retyped)).toEqual({
          status: 'read',
          directions: meaning,
        });
      }
    }),
    {...RUNS, numRuns: 10 * RUNS.numRuns},
  );
  expect(readCount).toBeGreaterThan(100);
});
