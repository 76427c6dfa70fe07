import {and, eq} from 'drizzle-orm';

import {isLate} from '../../../../contract/rules/hours/placement';
import {clinicScope} from '../../shared/access/accessScope';
import {prepared} from '../../shared/access/prepared';
import type {Params} from '../../shared/database/statements';
import {atClinicTime, clinicDay} from '../../shared/time/clinicTime';
import type {Work} from '../../shared/work/work';
import {appointments} from '../appointments/tables';

type Clinic = {id: string; timezone: string; hasHours: boolean};

const {doctorId, date, time, status} = appointments;

const selectBooked = prepared((scope, {today}: Params<{today: string}>) =>
  scope
    .select(appointments, and(eq(date, today), eq(status, 'booked')), {doctorId, time})
    .orderBy(time),
);

/** Today's appointments that have not been checked in and can still be on time, earliest first. */
export const readBookedTimes = async (work: Work, {id, timezone, hasHours}: Clinic) => {
  if (!hasHours) {
    return [];
  }
  const {today} = clinicDay(timezone, work.now);
  const rows = await selectBooked(clinicScope(work, id), {today});
  return rows
    .map(row => ({
      doctorId: row.doctorId,
      bookedFor: atClinicTime(timezone, today, row.time).toISOString(),
    }))
    .filter(({bookedFor}) => !isLate(bookedFor, work.now));
};
