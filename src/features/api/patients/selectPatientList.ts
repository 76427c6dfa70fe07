import type {RootState} from '../../redux/storeTypes';
import {patientsApi} from './patientsApi';

const selectList = patientsApi.endpoints.patientList.select();

// Apart from the other selectors, which would bring the phone-number data into the first download.
export const selectPatientList = (state: RootState) => selectList(state).data;
