import {and, eq} from 'drizzle-orm';

import type {Clinic} from '../../../../contract/schemas/clinics';
import {currencyOf} from '../../shared/currencyOf';
import {type Params, preparedUnscoped} from '../../shared/database/statements';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {clinicDay} from '../../shared/time/clinicTime';
import type {Work} from '../../shared/work/work';
import {members} from '../accounts/tables';
import {clinics} from '../clinics/tables';
import {readHours} from '../hours/readHours';

const selectClinicByDoctor = preparedUnscoped((db, {clinicId}: Params<{clinicId: string}>) =>
  db
    .select({
      clinic: clinics,
      doctor: {
        id: members.id,
        displayName: members.displayName,
        awayUntil: members.awayUntil,
        qualification: members.qualification,
        registrationNumber: members.registrationNumber,
        paper: members.paper,
        letterhead: members.letterhead,
      },
    })
    .from(clinics)
    .leftJoin(
      members,
      and(eq(members.clinicId, clinics.id), eq(members.role, 'doctor'), eq(members.isActive, true)),
    )
    .where(eq(clinics.id, clinicId))
    .orderBy(members.createdAt, members.id),
);

export const readClinic = async (
  {unscopedDb, now, at}: Work,
  clinicId: string,
): Promise<Clinic> => {
  const rows = await selectClinicByDoctor(unscopedDb, {clinicId});
  const {clinic} = foundOrDenied(rows);
  const doctors = rows
    .flatMap(({doctor}) => doctor ?? [])
    .map(doctor =>
      doctor.awayUntil && doctor.awayUntil > at ? doctor : {...doctor, awayUntil: null},
    );
  const day = clinicDay(clinic.timezone, now);
  const hours = clinic.hasHours ? await readHours({unscopedDb}, clinicId, day.today) : undefined;
  return {
    ...clinic,
    currency: currencyOf(clinic),
    ...day,
    doctors: hours ? doctors.map(doctor => ({...doctor, hours: hours.get(doctor.id)})) : doctors,
  };
};
