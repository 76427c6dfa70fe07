import {v5 as nameBasedUuid} from 'uuid';

import {lexiconOf} from '../../../../contract/rules/medicines/lexicon';
import {isSystemic} from '../../../../contract/rules/medicines/routes';
import {
  ADULT_DOSE_FROM_AGE,
  toClinicMedicine,
} from '../../../../contract/rules/medicines/toClinicMedicine';
import type {Medicine, MedicineIngredient} from '../../../../contract/schemas/medicines';
import type {SafetyKnowledge} from '../../../../contract/schemas/safetyKnowledge';
import {numberIn, readCatalogueFile} from './readCatalogueFile';

/** Prescriptions and groups hold IDs made from this and a product's code, so neither may change. */
const ID_NAMESPACE = 'a6f2c1de-7b39-4c85-b0e4-52d9f8a31c67';

export const starterId = (code: string) => nameBasedUuid(code, ID_NAMESPACE);

/** Such as co-amoxiclav. In combinations.csv, only a brand starts with a capital. */
const combinationNames = (ingredients: MedicineIngredient[], {combinations}: SafetyKnowledge) => {
  const amounts = new Map(ingredients.map(({name, amount}) => [name, amount]));
  const alike = combinations.filter(
    ({parts}) => parts.length === amounts.size && parts.every(({name}) => amounts.has(name)),
  );
  const exact = alike.filter(({parts}) => parts.every(({name, mg}) => amounts.get(name) === mg));
  return (exact.length > 0 ? exact : alike.slice(0, 1))
    .flatMap(({names}) => names)
    .filter(name => /^[a-z]/.test(name));
};

const synonymsOf = (ingredients: MedicineIngredient[], knowledge: SafetyKnowledge) => [
  ...ingredients.flatMap(({name}) => lexiconOf(knowledge).ingredients.get(name)?.synonyms ?? []),
  ...(ingredients.length > 1 ? combinationNames(ingredients, knowledge) : []),
];

export const readProducts = (knowledge: SafetyKnowledge) =>
  readCatalogueFile('products').map(({code = '', name = '', form = '', ...row}): Medicine => {
    const medicine = toClinicMedicine(
      {
        id: starterId(code),
        name,
        form,
        composition: row.composition,
        strength: row.composition?.match(/(?<= )\d[^+]*?(?= \+|$)/g)?.join(' + '),
        defaultDose: row.dose,
        defaultFrequency: row.frequency,
        defaultDays: numberIn(row.days),
        defaultInstructions: row.instructions,
      },
      knowledge,
    );
    return {
      ...medicine,
      source: 'starter',
      genericName: null,
      rxcui: row.rxcui ?? null,
      synonyms: synonymsOf(medicine.ingredients, knowledge),
      defaultFromAge:
        numberIn(row.defaultFromAge) ?? (isSystemic(medicine.route) ? ADULT_DOSE_FROM_AGE : 0),
    };
  });
