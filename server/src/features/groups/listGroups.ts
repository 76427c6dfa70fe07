import {eq, isNull, or, sql} from 'drizzle-orm';

import type {TeamCall} from '../../shared/http/call';
import {medicineGroups} from './tables';

const {ownerDoctorId} = medicineGroups;

export const listGroups = async ({scope, actor}: TeamCall) => ({
  items: await scope
    .select(medicineGroups, or(isNull(ownerDoctorId), eq(ownerDoctorId, actor.memberId)))
    .orderBy(sql`lower(${medicineGroups.name})`, medicineGroups.id),
  nextCursor: null,
});
