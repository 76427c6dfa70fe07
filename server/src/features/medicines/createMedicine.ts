import type {CreateMedicineInput} from '../../../../contract/schemas/medicines';
import {toTeam} from '../../shared/events/audiences';
import type {TeamCall} from '../../shared/http/call';
import {accessDenied, foundOrDenied} from '../../shared/refusals/Refusal';
import {starterById} from './catalogue';
import {insertMedicines, toMedicine} from './medicineRows';

export const createMedicine = async (call: TeamCall, input: CreateMedicineInput) => {
  const {scope, actor} = call;
  if (input.id && starterById.has(input.id)) {
    throw accessDenied();
  }
  const row = foundOrDenied(await insertMedicines(scope, [input]));
  call.audit('medicine.created', {id: row.id});
  call.emit('medicine.changed', row.id, toTeam(actor.clinicId));
  return toMedicine(row);
};
