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

/** If the edit switched to a strength that is already listed, it replaces that item too. */
export const replaceItem = (
  items: readonly PrescriptionItem[],
  {medicineId}: PrescriptionItem,
  edited: PrescriptionItem,
) =>
  items.flatMap(item => {
    if (item.medicineId === medicineId) {
      return edited;
    }
    return item.medicineId === edited.medicineId ? [] : item;
  });

export const withoutItem = (items: readonly PrescriptionItem[], {medicineId}: PrescriptionItem) =>
  items.filter(item => item.medicineId !== medicineId);
