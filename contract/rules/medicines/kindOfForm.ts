import type {Medicine} from '../../schemas/medicines';
import {remember} from './remember';
import {splitWords} from './spelling';

const SLOW_RELEASE =
  /\b((sustained|extended|modified|prolonged|controlled).release|sr|er|xr|xl|cr|retard|chrono)\b/i;
const ORAL_KINDS = [
  ['drops', /\bdrops?\b/],
  ['liquid', /\b(syp|syrup|susp|suspension|solution|liquid|elixir|linctus|expectorant)\b/],
  ['solid', /\b(tabs?|tablets?|caps?|capsules?)\b/],
] as const;

const readOralKind = (text: string) =>
  ORAL_KINDS.find(([, words]) => words.test(text.toLowerCase()))?.[0];

const oralKindOfForm = remember(readOralKind);

/** How a swallowed medicine is measured out. The form decides, and failing that the name. */
export const oralKindOf = ({name = '', form = '', route}: Partial<Medicine>) =>
  route === 'oral' ? (oralKindOfForm(form) ?? readOralKind(name)) : undefined;

/** Equal for forms that take the same directions, as a tablet and a capsule do. */
export const kindOfForm = (medicine: Medicine) => {
  const label = `${medicine.form} ${medicine.name}`;
  return [
    medicine.route,
    oralKindOf(medicine) ?? splitWords(medicine.form).join(' '),
    SLOW_RELEASE.test(label),
    /sublingual/i.test(label),
  ].join();
};

/** A form with the other words that doctors search for it by. */
export const wordsOfForm = remember(form =>
  [form, SLOW_RELEASE.test(form) && 'sr er xr xl cr', /dispersible/i.test(form) && 'dt']
    .filter(Boolean)
    .join(' '),
);
