import type {SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {listDoses} from '../directions/schedule';
import {findVaccine} from '../medicines/vaccines';
import {directionFactsOf, type Exposure} from './exposure';
import {isOver} from './figures';
import type {Finding} from './findings';

/** A vaccine has no strength by weight, so its limit is a volume. */
export const checkVaccineDose = (
  exposure: Exposure,
  knowledge: SafetyKnowledge,
): Finding | undefined => {
  const {item, contents, directions} = exposure;
  const vaccine = findVaccine(contents, knowledge);
  const dose =
    vaccine &&
    directions &&
    listDoses(directions).find(({unit, most}) => unit === 'ml' && isOver(most, vaccine.maxMl));
  return (
    dose && {
      severity: 'block',
      kind: 'dose',
      rule: 'overSingleDose',
      medicineIds: [item.medicineId],
      values: {
        medicine: item.name,
        ingredient: vaccine.ingredient,
        amount: `${dose.most} ml`,
        limit: `${vaccine.maxMl} ml`,
      },
      facts: directionFactsOf(exposure),
    }
  );
};
