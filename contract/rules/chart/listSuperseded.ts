import type {PrescriptionItem, Superseded, Warning} from '../../schemas/prescriptions';
import {toPrintedItem} from '../directions/toPrintedItem';
import {listToDispense} from '../prescribing/givenHere';
import {isSameMedicine} from '../safety/checkUndispensed';
import {isSameName, type NamedItem} from '../safety/contents';
import {type Catalogue, isTakenOn, previewMedicines} from './currentMedicines';
import {isLongTerm} from './isLongTerm';
import {isKeptToo, type MedicineHistory, type TakenMedicine, withoutItems} from './medicineHistory';

type Taken = TakenMedicine<PrescriptionItem>;
type Written = {
  items: PrescriptionItem[];
  confirmedWarnings: readonly Warning[];
  /** The undispensed prescriptions that lose these medicines, at every strength. */
  replaces?: readonly string[];
};

const holds = (list: Taken[], {name, medicineId}: Taken) =>
  list.some(each => each.name === name && each.medicineId === medicineId && !each.isGivenHere);

/** Apart from its length. What was never recorded of a medicine from elsewhere is no change. */
const isTakenAsBefore = (item: PrescriptionItem, old: Taken, {findMedicine}: Catalogue) => {
  const {dose, frequency, instructions} = old;
  const before = old.prescriptionId
    ? {dose, frequency, instructions}
    : {dose: dose || item.dose, frequency: frequency || item.frequency};
  const wordingOf = (each: PrescriptionItem) =>
    toPrintedItem(each, findMedicine(item.medicineId)).wording.en;
  return wordingOf({...item, ...before}) === wordingOf(item);
};

/** What a new prescription replaces, changes or interrupts on the chart. A refill is no change. */
export const listSuperseded = (
  {items, confirmedWarnings, replaces = []}: Written,
  history: MedicineHistory<PrescriptionItem>,
  context: Catalogue & {today: string},
): Superseded[] => {
  const {today, findMedicine, knowledge} = context;
  const {taken, current, after} = previewMedicines(history, context);
  const earlier = taken.filter(
    old => isTakenOn(today, old) && !old.isGivenHere && !isKeptToo(confirmedWarnings, old),
  );
  if (earlier.length === 0) {
    return [];
  }
  const written = listToDispense(items);
  const unwritten = earlier.filter(old => !written.some(({name}) => isSameName(name, old.name)));
  const afterReplacing = (item: PrescriptionItem) => {
    const isReplaced = (id: string | null, old: NamedItem) =>
      replaces.some(each => each === id) && isSameMedicine(item, old, context);
    return replaces.length === 0
      ? after(item)
      : previewMedicines(withoutItems(history, isReplaced), context).after(item);
  };

  return written.flatMap(item => {
    const supersede = ({medicineId, name}: Taken, isInterrupted: boolean) => ({
      medicineId,
      name,
      byMedicineId: item.medicineId,
      isInterrupted,
    });
    const renewed = earlier.filter(({name}) => isSameName(name, item.name));
    const isRefill = renewed.some(old => isTakenAsBefore(item, old, context));
    // A burst of the same tablets must not read as the end of the long-term dose either.
    const isCourse =
      item.isLongTerm === undefined && !isLongTerm(item, findMedicine(item.medicineId), knowledge);
    const changed = (isRefill ? [] : renewed).map(old =>
      supersede(old, isCourse && old.isLongTerm && item.days < old.days),
    );
    if (unwritten.length === 0) {
      return changed;
    }
    const {taken: stillTaken, current: stillCurrent} = afterReplacing(item);
    const displaced = unwritten
      .filter(old => !holds(holds(current, old) ? stillCurrent : stillTaken, old))
      .map(old => supersede(old, holds(stillTaken, old)));
    return [...changed, ...displaced];
  });
};
