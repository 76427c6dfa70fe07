import type {EditMedicineInput} from '../../../../contract/schemas/medicines';
import {toTeam} from '../../shared/events/audiences';
import type {TeamCall} from '../../shared/http/call';
import {Refusal} from '../../shared/refusals/Refusal';
import {starterById} from './catalogue';
import {takeRevisions, toMedicine, toMedicineRow} from './medicineRows';
import {medicines} from './tables';

export const editMedicine = async (call: TeamCall, id: string, changes: EditMedicineInput) => {
  const {scope, actor} = call;
  if (starterById.has(id)) {
    throw new Refusal(403, 'starter_medicine_fixed');
  }
  // Taken first, because its lock keeps two edits from reading the same old row.
  const revision = await takeRevisions(scope, 1);
  const row = toMedicineRow({...(await scope.find(medicines, id)), ...changes}, revision);
  await scope.update(medicines, id, row);
  call.audit(changes.isRetired ? 'medicine.retired' : 'medicine.edited', {id});
  call.emit('medicine.changed', id, toTeam(actor.clinicId));
  return toMedicine(row);
};
