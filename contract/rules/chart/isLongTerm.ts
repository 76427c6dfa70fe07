import type {Medicine} from '../../schemas/medicines';
import type {SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {readExposure, type CheckedItem, type Exposure} from '../safety/exposure';
import {matchProducts} from '../safety/matchProducts';

/**
 * A single dose is never long-term. A medicine that is also given in courses is long-term only at
 * one steady dose for its `fromDays`, so neither a taper nor an as-needed supply is.
 */
export const isLongTermExposure = (exposure: Exposure, {longTerm}: SafetyKnowledge) => {
  const {item, directions} = exposure;
  const steps = directions?.steps;
  const isOnce = item.days <= 1 || (steps?.length === 1 && steps[0]?.repeat.kind === 'once');
  const isSteady = !steps || steps.length === 1;
  return (
    item.isLongTerm ??
    (!isOnce &&
      matchProducts(longTerm, exposure).some(
        ({row: {fromDays}}) => !fromDays || (isSteady && item.days >= fromDays),
      ))
  );
};

/** Whether an item is taken until it is stopped: as the doctor marked it, or else by the catalogue. */
export const isLongTerm = (
  item: CheckedItem,
  medicine: Medicine | undefined,
  knowledge: SafetyKnowledge,
) => isLongTermExposure(readExposure(item, medicine, {}, knowledge), knowledge);
