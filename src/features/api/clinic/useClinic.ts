import {createSelector} from '@reduxjs/toolkit';

import type {Clinic} from '../../../../contract/schemas/clinics';
import {useAppSelector} from '../../redux/hooks';
import {selectClinic} from '../../session/sessionSlice';
import {changeClinic, setDoctorAway} from './clinicWrites';

const selectShownClinic = createSelector(
  [selectClinic, changeClinic.selectPending, setDoctorAway.selectPending],
  (clinic, changes, absences): Clinic | null => {
    if (!clinic || changes.length + absences.length === 0) {
      return clinic;
    }
    const awayById = new Map(absences.map(({input: {doctorId, ...away}}) => [doctorId, away]));
    const doctors = clinic.doctors.map(doctor => ({...doctor, ...awayById.get(doctor.id)}));
    return changes.reduce<Clinic>((shown, {input}) => ({...shown, ...input}), {...clinic, doctors});
  },
);

/** The clinic and its doctors, with queued changes. It is there offline too; a centre has none. */
export const useClinic = () => useAppSelector(selectShownClinic);
