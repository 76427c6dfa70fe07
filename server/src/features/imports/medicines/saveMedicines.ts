import type {
  CreateMedicineInput,
  EditMedicineInput,
} from '../../../../../contract/schemas/medicines';
import {clinicScope} from '../../../shared/access/accessScope';
import type {Work} from '../../../shared/work/work';
import {insertMedicines, updateMedicine} from '../../medicines/medicineRows';

export type MedicineChange = CreateMedicineInput | {id: string; changes: EditMedicineInput};

export const saveMedicines = async (work: Work, clinicId: string, list: MedicineChange[]) => {
  const scope = clinicScope(work, clinicId);
  const added = [];
  for (const each of list) {
    if ('changes' in each) {
      await updateMedicine(scope, each.id, each.changes);
      work.audit('medicine.edited', {id: each.id, clinicId});
    } else {
      added.push(each);
    }
  }
  if (added.length > 0) {
    await insertMedicines(scope, added);
  }
  return added.length;
};
