import type {RootState} from '../../redux/storeTypes';
import {selectPatientList} from './patientsApi';

/** A screen that was open during a merge reads by the duplicate's ID, which events no longer name. */
export const selectReadsByFormerId = (state: RootState) => {
  const list = selectPatientList(state);
  return Object.values(state.api.queries).some(entry => {
    const {patientId = ''} = (entry?.originalArgs ?? {}) as {patientId?: string};
    return list?.byId.get(patientId)?.mergedIntoId;
  });
};
