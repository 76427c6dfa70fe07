import {createSelector} from '@reduxjs/toolkit';

import type {Stationery} from '../../../../contract/rules/paper/pageContent';
import type {RootState} from '../../redux/storeTypes';
import {selectClinic, selectMember} from '../../session/sessionSlice';
import {accountApi} from '../accounts/accountApi';
import {clinicApi} from '../clinic/clinicApi';

/** A doctor's, with queued changes. A device has only its own doctor's signature. */
export const selectStationery = createSelector(
  [
    selectMember,
    selectClinic,
    accountApi.pending.selectWrites,
    clinicApi.pending.selectWrites,
    (_state: RootState, doctorId: string) => doctorId,
  ],
  (member, stored, memberWrites, clinicWrites, doctorId): Stationery | undefined => {
    if (!member || !stored) {
      return undefined;
    }
    const [clinic = stored] = clinicApi.pending.apply([stored], clinicWrites);
    const own = accountApi.pending.apply([member], memberWrites).find(({id}) => id === doctorId);
    const doctor = own ?? clinic.doctors.find(({id}) => id === doctorId);
    return {
      paper: doctor?.paper ?? 'a4',
      letterhead: doctor?.letterhead ?? null,
      clinic,
      prescriber: {
        name: doctor?.displayName ?? '',
        qualification: doctor?.qualification ?? '',
        registrationNumber: doctor?.registrationNumber ?? '',
        signatureId: own?.signatureId,
      },
    };
  },
);
