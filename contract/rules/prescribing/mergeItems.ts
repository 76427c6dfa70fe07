import type {PrescriptionItem} from '../../schemas/prescriptions';

/** Adds what is new. A medicine that is already there keeps its directions and is not doubled. */
export const mergeItems = (
  items: readonly PrescriptionItem[],
  offered: readonly PrescriptionItem[],
) => {
  const held = new Set(items.map(item => item.medicineId));
  const added = offered.filter(({medicineId}) => !held.has(medicineId) && held.add(medicineId));
  return {items: [...items, ...added], hadRepeats: added.length < offered.length};
};

export const replaceItem = (items: readonly PrescriptionItem[], edited: PrescriptionItem) =>
  items.map(item => (item.medicineId === edited.medicineId ? edited : item));

export const withoutItem = (items: readonly PrescriptionItem[], {medicineId}: PrescriptionItem) =>
  items.filter(item => item.medicineId !== medicineId);
