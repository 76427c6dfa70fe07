import {listConfirmations} from '../safety/confirmedBefore';
import type {CheckedItem} from '../safety/exposure';
import {type Catalogue, isTakenOn, listTaken} from './currentMedicines';
import {sortedBy} from './fact';
import {type MedicineHistory, sinceSummary} from './medicineHistory';

/**
 * A summary of everything before the newest prescription. That one stays outside it, so that a
 * device which cancels it offline still knows what it had renewed.
 */
export const summariseHistory = <Item extends CheckedItem>(
  history: MedicineHistory<Item>,
  catalogue: Catalogue,
) => {
  const newest = sortedBy(history.prescriptions, ({at}) => at).at(-1);
  if (!newest) {
    return null;
  }
  const earlier = sinceSummary(history, newest.at);
  return {
    until: newest.at,
    medicines: listTaken(earlier, catalogue).filter(each => isTakenOn(newest.date, each)),
    confirmations: listConfirmations(earlier, newest.date),
  };
};
