import type {Patient} from '../../../../contract/schemas/patients';
import type {AppThunk} from '../../redux/storeTypes';
import {patientsApi} from './patientsApi';
import {selectPatient} from './selectPatients';

/** For an event handler: the patient from the device's list, or else from the server. */
export const loadPatient =
  (id: string): AppThunk<Promise<Patient>> =>
  async (dispatch, getState) =>
    selectPatient(getState(), id) ??
    dispatch(patientsApi.endpoints.patient.initiate({id}, {subscribe: false})).unwrap();
