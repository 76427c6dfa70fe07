import {and, eq, or} from 'drizzle-orm';

import {clinicScope} from '../../../shared/access/accessScope';
import {toMember} from '../../../shared/events/audiences';
import type {Work} from '../../../shared/work/work';
import {members} from '../tables';

/** The record's doctor. If it has none or they have left, the clinic's doctors, or else its admins. */
export const doctorAudiences = async (
  work: Work,
  {clinicId, doctorId}: {clinicId: string; doctorId: string | null},
) => {
  const doctorsAndAdmins = await clinicScope(work, clinicId).select(
    members,
    and(or(eq(members.role, 'doctor'), members.isAdmin), members.isActive),
    {id: members.id, role: members.role},
  );
  const doctors = doctorsAndAdmins.filter(({role}) => role === 'doctor');
  const own = doctors.filter(({id}) => id === doctorId);
  const told = [own, doctors].find(group => group.length > 0) ?? doctorsAndAdmins;
  return told.map(({id}) => toMember(id));
};
