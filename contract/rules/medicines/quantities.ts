import {remember} from './remember';
import {foldMedicineText} from './spelling';

/** Folds text further: `60,000` and `60k` read as 60000, `2,5` as 2.5, and `b.i.d` as bid. */
export const foldQuantities = (text: string) =>
  foldMedicineText(text)
    .replace(/\b[1-9]\d{0,2}(?:,\d{2,3})*,\d{3}(?!\d)/g, digits => digits.replace(/,/g, ''))
    .replace(/\b([1-9]\d{0,2}) 000\b/g, '$1000')
    .replace(/\b(\d+),(\d+)/g, '$1.$2')
    .replace(/(\d)k\b/g, '$1000')
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .replace(/\s+/g, ' ')
    .trim();

export type Amount = {amount: number; unit: 'mg' | 'iu'};

const UNITS: [RegExp, Amount][] = [
  [/^(mgs?|milligrams?)$/, {amount: 1, unit: 'mg'}],
  [/^(g|gms?|grams?)$/, {amount: 1000, unit: 'mg'}],
  [/^(mcgs?|ug|micrograms?)$/, {amount: 0.001, unit: 'mg'}],
  [/^(iu|u|units?)$/, {amount: 1, unit: 'iu'}],
];

const sizeOf = remember(unitWord => UNITS.find(([pattern]) => pattern.test(unitWord))?.[1]);

export const toAmount = (value: number, unitWord: string): Amount | undefined => {
  const size = sizeOf(unitWord);
  const amount = value * (size?.amount ?? 0);
  return (
    size && {
      amount: Number.isInteger(amount) ? amount : Number(amount.toPrecision(12)),
      unit: size.unit,
    }
  );
};
