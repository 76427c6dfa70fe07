import type {EditMedicineInput} from '../../../../contract/schemas/medicines';
import {toTeam} from '../../shared/events/audiences';
import type {TeamCall} from '../../shared/http/call';
import {Refusal} from '../../shared/refusals/Refusal';
import {starterById} from './catalogue';
import {toMedicine, updateMedicine} from './medicineRows';

export const editMedicine = async (call: TeamCall, id: string, changes: EditMedicineInput) => {
  const {scope, actor} = call;
  if (starterById.has(id)) {
    throw new Refusal(403, 'starter_medicine_fixed');
  }
  const row = await updateMedicine(scope, id, changes);
  call.audit(changes.isRetired ? 'medicine.retired' : 'medicine.edited', {id});
  call.emit('medicine.changed', id, toTeam(actor.clinicId));
  return toMedicine(row);
};
