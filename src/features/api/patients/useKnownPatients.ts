import {useCallback} from 'react';

import type {Patient} from '../../../../contract/schemas/patients';
import {useDebounced} from '../../clock/useDebounced';
import {useAppSelector} from '../../redux/hooks';
import {useRecordSource} from '../../cache/useSource';
import {usePatientListQuery, usePatientSearchQuery} from './patientsApi';
import {selectFindPatient, selectChangedPatients} from './selectPatients';

/** The device's list, and a way to widen its matches with the server's and with unsent records. */
export const useKnownPatients = (query: string) => {
  const list = useRecordSource(usePatientListQuery());
  const asked = useDebounced(query);
  const server = useRecordSource(usePatientSearchQuery({q: asked}, {skip: !asked}));
  const changed = useAppSelector(selectChangedPatients);
  const find = useAppSelector(selectFindPatient);

  const widen = useCallback(
    (onDevice: readonly Patient[]) => {
      const all = [...changed, ...onDevice, ...(server.data?.items ?? [])];
      const found = all.flatMap(patient => find(patient.id, patient) ?? []);
      return [...new Map(found.map(patient => [patient.id, patient])).values()];
    },
    [changed, server.data, find],
  );

  const isAsking = !!query && !list.isOffline && (asked !== query || server.isLoading);
  return {list, widen, isAsking, hasAnswer: server.data !== undefined};
};
