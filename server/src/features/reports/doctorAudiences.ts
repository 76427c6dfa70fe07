import {and, eq} from 'drizzle-orm';

import {clinicScope} from '../../shared/access/accessScope';
import {toMember} from '../../shared/events/audiences';
import type {Work} from '../../shared/work/work';
import {members} from '../accounts/tables';
import type {ReportRow} from './tables';

/** The doctor who ordered it. If there is none, or they have left, every doctor of the clinic. */
export const doctorAudiences = async (work: Work, {clinicId, doctorId}: ReportRow) => {
  const doctors = await clinicScope(work, clinicId).select(
    members,
    and(eq(members.role, 'doctor'), eq(members.isActive, true)),
    {id: members.id},
  );
  const own = doctors.filter(({id}) => id === doctorId);
  return (own.length > 0 ? own : doctors).map(({id}) => toMember(id));
};
