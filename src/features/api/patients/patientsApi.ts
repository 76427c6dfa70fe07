import type {Page} from '../../../../contract/schemas/common';
import {PATIENTS_ON_DEVICE} from '../../../../contract/schemas/patients';
import type {Patient, PatientChanges} from '../../../../contract/schemas/patients';
import type {DeviceList} from '../../storage/savedList';
import {api} from '../../cache/api';
import {deviceList} from '../../cache/deviceList';
import {readTags} from '../../cache/tags';
import {pickShown} from '../../cache/useSource';

export const SEARCH_LIMIT = 30;

export const patientsApi = api.injectEndpoints({
  endpoints: build => ({
    patientList: build.query<DeviceList<Patient>, void>({
      ...deviceList<Patient>(
        'patients',
        async (http, since) => {
          const {data} = await http<PatientChanges>({path: '/patients/changes', params: {since}});
          return {items: data.items, since: data.revision, hasMore: data.nextCursor !== null};
        },
        2 * PATIENTS_ON_DEVICE,
      ),
      providesTags: readTags('Patient'),
    }),
    patientSearch: build.query<Page<Patient>, string>({
      query: q => ({path: '/patients', params: {q, limit: SEARCH_LIMIT}}),
      providesTags: readTags('Patient'),
    }),
    patient: build.query<Patient, string>({
      query: id => `/patients/${encodeURIComponent(id)}`,
      providesTags: (_patient, _error, id) => readTags('Patient', id),
    }),
  }),
});

export const {usePatientSearchQuery, usePatientQuery} = patientsApi;

/** Events keep the list current, so opening a screen sends no request. */
export const usePatientListQuery = (skip = false) =>
  patientsApi.usePatientListQuery(undefined, {
    selectFromResult: pickShown,
    skip,
    refetchOnMountOrArgChange: false,
  });
