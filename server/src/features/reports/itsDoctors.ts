import {and, eq} from 'drizzle-orm';

import {toMember} from '../../shared/events/audiences';
import type {Work} from '../../shared/work/work';
import {members} from '../accounts/tables';
import type {ReportRow} from './tables';

/** The doctor who ordered it. If there is none, or they have left, every doctor of the clinic. */
export const itsDoctors = async ({db}: Work, {clinicId, doctorId}: ReportRow) => {
  const doctors = await db
    .select({id: members.id})
    .from(members)
    .where(
      and(eq(members.clinicId, clinicId), eq(members.role, 'doctor'), eq(members.isActive, true)),
    );
  const own = doctors.filter(({id}) => id === doctorId);
  return (own.length > 0 ? own : doctors).map(({id}) => toMember(id));
};
