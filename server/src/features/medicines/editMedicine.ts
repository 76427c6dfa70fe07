import {and, eq} from 'drizzle-orm';

import type {EditMedicineInput} from '../../../../contract/schemas/medicines';
import type {TeamRole} from '../../shared/access/actor';
import {reach} from '../../shared/access/reach';
import {toTeam} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/route';
import {foundOrDenied, Refusal} from '../../shared/refusals/Refusal';
import {starterById} from './catalogue';
import {takeRevisions, toMedicine, toMedicineRow} from './medicineRows';
import {medicines} from './tables';

export const editMedicine = async (
  call: Call<TeamRole>,
  id: string,
  changes: EditMedicineInput,
) => {
  const {db, actor} = call;
  if (starterById.has(id)) {
    throw new Refusal(403, 'starter_medicine_fixed');
  }
  // Taken first, because its lock keeps two edits from reading the same old row.
  const revision = await takeRevisions(db, actor.clinicId, 1);
  const isThisOne = and(eq(medicines.id, id), reach(actor, medicines));
  const current = foundOrDenied(await db.select().from(medicines).where(isThisOne));
  const row = toMedicineRow({...current, ...changes}, actor.clinicId, revision);
  await db.update(medicines).set(row).where(isThisOne);
  call.audit({action: changes.isRetired ? 'medicine.retired' : 'medicine.edited', entityId: id});
  call.emit('medicine.changed', id, toTeam(actor.clinicId));
  return toMedicine(row);
};
