import type {Stationery} from '../../../../contract/rules/paper/pageContent';
import type {RootState} from '../../redux/storeTypes';
import {accountApi} from '../accounts/accountApi';
import {clinicApi} from '../clinic/clinicApi';

/** With queued changes. A device has only its own doctor's signature. */
export const selectStationery = (state: RootState, doctorId: string): Stationery | undefined => {
  const {session} = state;
  if (!session.member || !session.clinic) {
    return undefined;
  }
  const {pending} = clinicApi;
  const [clinic = session.clinic] = pending.apply([session.clinic], pending.selectWrites(state));
  const own = accountApi.pending
    .apply([session.member], accountApi.pending.selectWrites(state))
    .find(({id}) => id === doctorId);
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
};
