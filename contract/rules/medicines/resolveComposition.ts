import type {MedicineIngredient, MedicineRoute} from '../../schemas/medicines';
import type {SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {isCode} from './isCode';
import {lexiconOf} from './lexicon';
import {partsOf} from './matchStrengths';
import {measureIngredients} from './measureIngredients';
import {readLabel, type LabelReading} from './readLabel';
import {resolveRoute, type Label} from './routes';
import {splitWords} from './spelling';

export type Composition = {
  route: MedicineRoute;
  ingredients: MedicineIngredient[];
  unresolved: string[];
};

const SAYS_NOTHING =
  /^(n\.?\/?a\.?|nil|none|unknown|not \w+|same|others?|misc|combination|(see|as per|refer)\b.*)$/i;

/** Read only as a whole form: in a name, INH is isoniazid. */
const SHORT_FORMS = new Map([
  ['inh', 'inhaler'],
  ['amp', 'ampoule'],
  ['supp', 'suppository'],
  ['e d', 'eye drops'],
  ['e o', 'eye ointment'],
  ['n d', 'nasal drops'],
]);

/** A category such as "antibiotic" names no part. */
const namesAPart = ({tokens, mentions}: LabelReading) =>
  mentions.some(({at, ingredient}) => ingredient || tokens[at]?.kind === 'word');

/** Together these are one medicine, whose potassium only replaces what was lost. */
const REHYDRATION_SALTS = ['sodium chloride', 'potassium chloride', 'glucose'];

const joinRehydrationSalts = (ingredients: MedicineIngredient[]): MedicineIngredient[] => {
  const others = ingredients.filter(({name}) => !REHYDRATION_SALTS.includes(name));
  const name = 'oral rehydration salts';
  return ingredients.length - others.length < REHYDRATION_SALTS.length
    ? ingredients
    : [
        ...others.filter(other => other.name !== name),
        {name, amount: null, unit: 'mg', perMl: null},
      ];
};

/**
 * Works out what a medicine contains. Where there is a composition, it alone names the ingredients,
 * and the name can only add a strength or a form.
 */
export const resolveComposition = (label: Label, knowledge: SafetyKnowledge): Composition => {
  const lexicon = lexiconOf(knowledge);
  const written = label.composition?.trim() ?? '';
  const stated = isCode(written) || SAYS_NOTHING.test(written) ? '' : written;
  const composition = readLabel(stated, lexicon, 'medicine');
  const hasComposition = namesAPart(composition);
  const name = readLabel(label.name, lexicon, hasComposition ? 'exact' : 'medicine');
  const strength = readLabel(label.strength ?? '', lexicon, 'exact');

  const {mentions, unresolved} = hasComposition ? composition : name;
  const parts = partsOf(mentions);
  const listed = parts.flatMap(({ingredient}) => ingredient ?? []);
  const form = SHORT_FORMS.get(splitWords(label.form ?? '').join(' ')) ?? label.form;
  const route = resolveRoute({...label, form}, listed);
  const words = splitWords([label.name, form, written].join(' ')).join(' ');
  const measured = measureIngredients(parts, {name, composition, strength}, words, route);
  return {
    route,
    ingredients: joinRehydrationSalts(measured),
    unresolved: parts.length === 0 ? [label.name] : [...new Set(unresolved)],
  };
};
