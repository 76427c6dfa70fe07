import {sql} from 'drizzle-orm';

import type {DoctorHours} from '../../../../contract/schemas/hours';
import {clinicScope} from '../../shared/access/accessScope';
import {prepared} from '../../shared/access/prepared';
import type {Params} from '../../shared/database/statements';
import type {Work} from '../../shared/work/work';
import {doctorHours, doctorLeave} from './tables';

const selectHours = prepared((scope, {today}: Params<{today: string}>) =>
  scope.select(doctorHours, undefined, {
    doctorId: doctorHours.doctorId,
    weekly: doctorHours.weekly,
    slotMin: doctorHours.slotMin,
    leave: sql<DoctorHours['leave']>`(
      select coalesce(json_agg(
        json_build_object('id', id, 'from', first_day, 'to', last_day) order by first_day, id), '[]')
      from ${doctorLeave} leave
      where leave.doctor_id = doctor_hours.doctor_id and last_day >= ${today})`,
  }),
);

/** Each doctor's hours and coming leave, by their ID. Ask only where the clinic `hasHours`. */
export const readHours = async (
  work: Pick<Work, 'unscopedDb'>,
  clinicId: string,
  today: string,
) => {
  const rows = await selectHours(clinicScope(work, clinicId), {today});
  return new Map<string, DoctorHours>(rows.map(({doctorId, ...hours}) => [doctorId, hours]));
};
