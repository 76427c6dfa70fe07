import type {Medicine} from '../../schemas/medicines';
import type {PrescriptionItem} from '../../schemas/prescriptions';

/** A copy for a draft or a group: only what was typed, under the medicine's current name. */
export const toDraftItem = (
  {
    medicineId,
    name,
    dose,
    frequency,
    days,
    instructions,
    quantityOverride,
    isLongTerm,
    isGivenHere,
  }: PrescriptionItem,
  medicine?: Medicine,
): PrescriptionItem => ({
  medicineId,
  name: medicine?.name ?? name,
  dose,
  frequency,
  days,
  instructions,
  ...(quantityOverride && {quantityOverride}),
  ...(isLongTerm !== undefined && {isLongTerm}),
  ...(isGivenHere && {isGivenHere}),
});
