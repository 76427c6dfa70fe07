import type {Medicine} from '../../schemas/medicines';
import type {TypedDirections, PrescriptionItem} from '../../schemas/prescriptions';

const wordsOf = (items: readonly PrescriptionItem[]) =>
  JSON.stringify(
    items.map(item => [
      item.medicineId,
      item.name,
      item.dose,
      item.frequency,
      item.days,
      item.instructions,
      item.quantityOverride?.amount,
      item.quantityOverride?.unit,
      item.isLongTerm,
      item.isGivenHere,
      item.batchNumber,
      item.nextDoseOn,
    ]),
  );

export const areSameItems = (a: readonly PrescriptionItem[], b: readonly PrescriptionItem[]) =>
  wordsOf(a) === wordsOf(b);

/** Whether the amount is still the one that came with the starter catalogue. */
export const isStarterDose = (directions: TypedDirections, medicine: Medicine | undefined) =>
  medicine?.source === 'starter' &&
  directions.dose === medicine.defaultDose &&
  directions.frequency === medicine.defaultFrequency;
