import type {CreateMedicineInput, Medicine} from '../../schemas/medicines';
import type {SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {genericNameOf} from './genericNameOf';
import {isCode} from './isCode';
import {lexiconOf} from './lexicon';
import {resolveComposition} from './resolveComposition';
import {isSystemic} from './routes';

export const ADULT_DOSE_FROM_AGE = 12;

const MADE_FOR_CHILDREN = /\b(kids?|junior|jr|pa?ed|pa?ediatric|child\w*|infants?|baby|drops?)\b/i;

/** A clinic's own medicine from what was typed, the same on the device and on the server. */
export const toClinicMedicine = (
  input: CreateMedicineInput & {id: string; isRetired?: boolean},
  knowledge: SafetyKnowledge,
): Medicine => {
  const {id, name, form} = input;
  const resolved = resolveComposition(input, knowledge);
  const listed = resolved.ingredients.flatMap(
    part => lexiconOf(knowledge).ingredients.get(part.name) ?? [],
  );
  // A syrup's default is usually a child's, and is still held to the limit for the child's age.
  const isMeasuredLiquid =
    resolved.route === 'oral' && resolved.ingredients.every(part => part.perMl && part.amount);
  const suitsChildren =
    !isSystemic(resolved.route) ||
    MADE_FOR_CHILDREN.test(`${name} ${form}`) ||
    (listed.length > 0 &&
      listed.every(
        ({classes, childMaxDailyPerKg}) =>
          classes.includes('same-dose-at-any-age') || (isMeasuredLiquid && childMaxDailyPerKg),
      ));
  return {
    id,
    source: 'clinic',
    rxcui: null,
    name,
    genericName: isCode(input.composition ?? '') ? null : genericNameOf(name, input.composition),
    brand: null,
    form,
    strength: input.strength || null,
    composition: input.composition || null,
    ...resolved,
    synonyms: listed.flatMap(({synonyms}) => synonyms.slice(0, 1)),
    defaultDose: input.defaultDose || null,
    defaultFrequency: input.defaultFrequency || null,
    defaultDays: input.defaultDays ?? null,
    defaultInstructions: input.defaultInstructions ?? '',
    defaultFromAge: suitsChildren ? 0 : ADULT_DOSE_FROM_AGE,
    isRetired: input.isRetired ?? false,
  };
};
