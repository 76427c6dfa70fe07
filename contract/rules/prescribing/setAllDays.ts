import type {PrescriptionItem} from '../../schemas/prescriptions';
import type {Product} from '../directions/product';
import {readDirections} from '../directions/readDirections';
import {hasSeveralSteps} from './doseFields';
import {toDraftItem} from './toDraftItem';

type Reason = 'unread' | 'steps' | 'singleDose' | 'ownDays';
export type LeftAlone = {name: string; reason: Reason};

const reasonToKeepDays = (
  item: PrescriptionItem,
  days: number,
  product?: Product,
): Reason | undefined => {
  const reading = readDirections(item, product);
  // Text that was not read may state days of its own.
  if (reading.status !== 'read') {
    return 'unread';
  }
  if (hasSeveralSteps(reading.directions)) {
    return 'steps';
  }
  if (reading.directions.steps[0]?.repeat.kind === 'once') {
    return 'singleDose';
  }
  const statesDays =
    readDirections({...item, days: undefined}, product).status !== 'unread' ||
    readDirections({...item, days}, product).status !== 'read';
  return statesDays ? 'ownDays' : undefined;
};

/** Gives every item these days, except where that could change what its directions mean. */
export const setAllDays = (
  items: readonly PrescriptionItem[],
  days: number,
  findProduct: (medicineId: string) => Product | undefined,
) => {
  const outcomes = items.map(item => ({
    item,
    reason: reasonToKeepDays(item, days, findProduct(item.medicineId)),
  }));
  return {
    items: outcomes.map(({item, reason}) =>
      reason || item.isGivenHere || item.days === days
        ? item
        : toDraftItem({...item, days, quantityOverride: undefined}),
    ),
    leftAlone: outcomes.flatMap(({item, reason}): LeftAlone[] =>
      reason && !item.isGivenHere && item.days !== days ? [{name: item.name, reason}] : [],
    ),
  };
};
