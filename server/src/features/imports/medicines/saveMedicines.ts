import type {CreateMedicineInput} from '../../../../../contract/schemas/medicines';
import {clinicScope} from '../../../shared/access/accessScope';
import type {Work} from '../../../shared/work/work';
import {insertMedicines} from '../../medicines/medicineRows';

export const saveMedicines = async (work: Work, clinicId: string, list: CreateMedicineInput[]) => {
  await insertMedicines(clinicScope(work, clinicId), list);
  return list.length;
};
