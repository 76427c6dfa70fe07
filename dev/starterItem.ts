import {toPrintedItem} from '../contract/rules/directions/toPrintedItem';
import {proposeItem} from '../contract/rules/prescribing/proposeItem';
import type {PrescriptionItem, TypedDirections} from '../contract/schemas/prescriptions';
import {starterById, starterMedicines} from '../server/src/features/medicines/catalogue';

/** A prescription item for the starter medicine of that name, with its default directions. */
export const starterItem = (name: string, directions: Partial<TypedDirections> = {}) => {
  const medicine = starterMedicines.find(starter => starter.name === name);
  if (!medicine) {
    throw new Error(`The starter catalogue has no "${name}"`);
  }
  return {...proposeItem(medicine, []).item, ...directions};
};

/** The item as Finalise would store it. */
export const printedStarter = (item: PrescriptionItem) =>
  toPrintedItem(item, starterById.get(item.medicineId));
