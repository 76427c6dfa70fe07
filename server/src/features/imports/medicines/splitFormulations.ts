import {readRoute} from '../../../../../contract/rules/medicines/routes';

type Formulation = {form: string; strength: string};

const UNIT = String.raw`(?:[mµμ]g|mcg|micrograms?|g|(?:million )?IU|units?|mmol|mEq|%)(?![a-z])`;
const AMOUNT = String.raw`(?:\d[\d.,]*(?: \d{3})* ?${UNIT}|1:\d+(?: \d{3})*)`;
const PER = String.raw`(?: ?(?:/|per|in) ?(?:[\d.]+ ?)?(?:mL|g|dose|actuation|h(?:ou)?r)\b)?`;
const STRENGTH = new RegExp(`${AMOUNT}${PER}(?: ?\\+ ?${AMOUNT}${PER})*`, 'i');
const SOLID = /\b(?:tablet|capsule|granules|lozenge|powder|gum)/i;
const VAGUE = /^(?:local|respiratory|other|unspecified|dosage form)$/;
const PLAIN_WORDS = new Map([
  ['ophthalmological', 'eye'],
  ['otological', 'ear'],
  ['buccal', 'oromucosal'],
  ['solution (eye drops)', 'drops'],
  ['vaginal ring', 'ring'],
]);
// Not inside brackets, where a semicolon only divides remarks.
const BETWEEN_STRENGTHS = /(?:;|(?<=[g%]) to (?=\d))(?![^()]{0,200}\))/;

const formOf = (path: string, text: string) => {
  const steps = path.split('>').map(step => step.trim().toLowerCase());
  if (steps[0] === 'parenteral') {
    return 'injection';
  }
  const solid = steps[0] === 'oral' && steps[1] === 'solid' && SOLID.exec(`${path} ${text}`);
  return solid
    ? solid[0].toLowerCase()
    : steps
        .filter(step => !VAGUE.test(step))
        .map(step => PLAIN_WORDS.get(step) ?? step)
        .join(' ');
};

const strengthOf = (text: string) =>
  STRENGTH.exec(text.replace(/\([^()]*\)/g, '').replace(/\s+/g, ' '))?.[0]
    .replace(/% in .*/, '%')
    .replace(/ (?:per|in) /g, '/') ?? '';

/** Reads lines such as "Oral > Solid: 250 mg tablet; 500 mg tablet", as essential lists have them. */
export const splitFormulations = (cell: string): Formulation[] =>
  cell.split(/[\r\n]+/).flatMap(line => {
    const [, path = '', strengths = ''] = /^([^:\d]+):(.*)$/.exec(line) ?? [];
    return path.includes('>') || readRoute(path)
      ? strengths
          .split(BETWEEN_STRENGTHS)
          .map(text => ({form: formOf(path, text), strength: strengthOf(text)}))
      : [];
  });
