import {and, eq, isNull, or, sql} from 'drizzle-orm';

import type {TeamRole} from '../../shared/access/actor';
import {preparedInReach} from '../../shared/access/reach';
import {given} from '../../shared/database/prepared';
import type {Call} from '../../shared/http/route';
import {medicineGroups} from './tables';

const {ownerDoctorId} = medicineGroups;

const selectGroups = preparedInReach((db, inReach) =>
  db
    .select()
    .from(medicineGroups)
    .where(
      and(inReach(medicineGroups), or(isNull(ownerDoctorId), eq(ownerDoctorId, given('memberId')))),
    )
    .orderBy(sql`lower(${medicineGroups.name})`, medicineGroups.id),
);

export const listGroups = async (call: Call<TeamRole>) => ({
  items: await selectGroups(call, {memberId: call.actor.memberId}),
  nextCursor: null,
});
