import type {CreateMedicineInput} from '../../../../../contract/schemas/medicines';
import type {Work} from '../../../shared/work/work';
import {buildMedicineRows} from '../../medicines/medicineRows';
import {medicines} from '../../medicines/tables';

export const saveMedicines = async ({db}: Work, clinicId: string, list: CreateMedicineInput[]) => {
  await db.insert(medicines).values(await buildMedicineRows(db, clinicId, list));
  return list.length;
};
