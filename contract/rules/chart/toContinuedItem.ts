import type {PrescriptionItem} from '../../schemas/prescriptions';
import {toDraftItem} from '../prescribing/toDraftItem';
import type {Catalogue, CurrentMedicine} from './currentMedicines';
import {isLongTerm} from './isLongTerm';

/** A draft item that renews a current medicine. It is marked only where the catalogue would differ. */
export const toContinuedItem = (
  {isLongTerm: isNowLongTerm, ...current}: CurrentMedicine<PrescriptionItem>,
  {findMedicine, knowledge}: Catalogue,
): PrescriptionItem => {
  const medicine = findMedicine(current.medicineId);
  const item = toDraftItem(current, medicine);
  return isLongTerm(item, medicine, knowledge) === isNowLongTerm
    ? item
    : {...item, isLongTerm: isNowLongTerm};
};
