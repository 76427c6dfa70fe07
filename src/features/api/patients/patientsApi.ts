import {PATIENTS_ON_DEVICE} from '../../../../contract/pageLimits';
import {pickShown} from '../../cache/useSource';
import type {RootState} from '../../redux/storeTypes';
import {defineSubject} from '../../subjects/defineSubject';
import {keepLive} from '../../subjects/offlineRead';
import {pendingPatients} from './pendingPatients';

export const SEARCH_LIMIT = 30;

export const patientsApi = defineSubject({
  tag: 'Patient',
  events: ['patient.changed'],
  polling: 'fast',
  reads: ({read, syncedList}) => ({
    patientList: syncedList(
      'GET /patients/changes',
      ({items, revision, nextCursor}) => ({items, since: revision, hasMore: nextCursor !== null}),
      2 * PATIENTS_ON_DEVICE,
    ),
    patientSearch: read('GET /patients', {input: {limit: SEARCH_LIMIT}}),
    patient: read('GET /patients/:id'),
  }),
  offline: ({patientList}) => ({
    doctor: [keepLive(patientList, undefined)],
    staff: [keepLive(patientList, undefined)],
  }),
  pending: pendingPatients,
});

export const {usePatientSearchQuery, usePatientQuery} = patientsApi;

const selectList = patientsApi.endpoints.patientList.select();

export const selectPatientList = (state: RootState) => selectList(state).data;

export const usePatientListQuery = (skip = false) =>
  patientsApi.usePatientListQuery(undefined, {selectFromResult: pickShown, skip});
