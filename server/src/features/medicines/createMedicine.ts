import type {CreateMedicineInput} from '../../../../contract/schemas/medicines';
import type {TeamRole} from '../../shared/access/actor';
import {toTeam} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/route';
import {accessDenied, foundOrDenied} from '../../shared/refusals/Refusal';
import {starterById} from './catalogue';
import {buildMedicineRows, toMedicine} from './medicineRows';
import {medicines} from './tables';

export const createMedicine = async (call: Call<TeamRole>, input: CreateMedicineInput) => {
  const {db, actor} = call;
  if (input.id && starterById.has(input.id)) {
    throw accessDenied();
  }
  const rows = await buildMedicineRows(db, actor.clinicId, [input]);
  const row = foundOrDenied(
    await db.insert(medicines).values(rows).onConflictDoNothing().returning(),
  );
  call.audit({action: 'medicine.created', entityId: row.id});
  call.emit('medicine.changed', row.id, toTeam(actor.clinicId));
  return toMedicine(row);
};
