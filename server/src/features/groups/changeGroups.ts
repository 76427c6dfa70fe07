import {randomUUID} from 'node:crypto';
import {and, eq, ne, sql} from 'drizzle-orm';

import {mayEditGroup} from '../../../../contract/rules/prescribing/mayEditGroup';
import {MAX_GROUPS, type SaveGroupInput} from '../../../../contract/schemas/groups';
import type {TeamRole} from '../../shared/access/actor';
import {reach} from '../../shared/access/reach';
import {toTeam} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/route';
import {accessDenied, foundOrDenied, Refusal} from '../../shared/refusals/Refusal';
import {lookUpMedicines} from '../medicines/lookUpMedicines';
import {requireMedicines} from '../prescriptions/requireMedicines';
import {medicineGroups} from './tables';

const requireEditable = ({actor}: Call<TeamRole>, group: typeof medicineGroups.$inferSelect) => {
  if (group.clinicId !== actor.clinicId || !mayEditGroup({...actor, id: actor.memberId}, group)) {
    throw accessDenied();
  }
};

const lockGroup = ({db}: Call, id: string) =>
  db.select().from(medicineGroups).where(eq(medicineGroups.id, id)).for('update');

const announce = (call: Call<TeamRole>, action: 'saved' | 'deleted', id: string) => {
  call.audit({action: `group.${action}`, entityId: id});
  call.emit('group.changed', id, toTeam(call.actor.clinicId));
};

export const saveGroup = async (call: Call<TeamRole>, input: SaveGroupInput) => {
  const {db, actor} = call;
  const {id = randomUUID(), name, items} = input;
  const [before] = await lockGroup(call, id);
  const isShared = input.isShared ?? (before ? !before.ownerDoctorId : false);
  const ownerDoctorId = isShared || actor.role === 'staff' ? null : actor.memberId;
  const group = {id, clinicId: actor.clinicId, ownerDoctorId, name, items};
  requireEditable(call, before ?? group);
  requireEditable(call, group);
  requireMedicines(
    items,
    await lookUpMedicines(
      db,
      actor.clinicId,
      items.map(item => item.medicineId),
    ),
  );

  const hasSameOwner = sql`${medicineGroups.ownerDoctorId} is not distinct from ${ownerDoctorId}`;
  const others = and(reach(actor, medicineGroups), hasSameOwner, ne(medicineGroups.id, id));
  if ((await db.$count(medicineGroups, others)) >= MAX_GROUPS) {
    throw new Refusal(409, 'too_many_groups', {values: {limit: MAX_GROUPS}});
  }
  await (before
    ? db.update(medicineGroups).set(group).where(eq(medicineGroups.id, id))
    : db.insert(medicineGroups).values(group));
  announce(call, 'saved', id);
  return group;
};

export const deleteGroup = async (call: Call<TeamRole>, id: string) => {
  requireEditable(call, foundOrDenied(await lockGroup(call, id)));
  await call.db.delete(medicineGroups).where(eq(medicineGroups.id, id));
  announce(call, 'deleted', id);
};
