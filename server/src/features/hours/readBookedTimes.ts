import {and, eq} from 'drizzle-orm';

import {isLate} from '../../../../contract/rules/hours/placement';
import {clinicScope} from '../../shared/access/accessScope';
import {atClinicTime, clinicDay} from '../../shared/time/clinicTime';
import type {Work} from '../../shared/work/work';
import {appointments} from '../appointments/tables';

type Clinic = {id: string; timezone: string; hasHours: boolean};

/** Today's appointments that have not been checked in and can still be on time, earliest first. */
export const readBookedTimes = async (work: Work, {id, timezone, hasHours}: Clinic) => {
  if (!hasHours) {
    return [];
  }
  const {today} = clinicDay(timezone, work.now);
  const {doctorId, date, time, status} = appointments;
  const rows = await clinicScope(work, id)
    .select(appointments, and(eq(date, today), eq(status, 'booked')), {doctorId, time})
    .orderBy(time);
  return rows
    .map(row => ({
      doctorId: row.doctorId,
      bookedFor: atClinicTime(timezone, today, row.time).toISOString(),
    }))
    .filter(({bookedFor}) => !isLate(bookedFor, work.now));
};
