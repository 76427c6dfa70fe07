import {useCallback} from 'react';

import type {Patient} from '../../../../contract/schemas/patients';
import {useDebounced} from '../../clock/useDebounced';
import {useAppSelector} from '../../redux/hooks';
import {useRecordSource} from '../../cache/useSource';
import {usePatientListQuery, usePatientSearchQuery} from './patientsApi';
import {selectFindPatient, selectChangedPatients} from './selectPatients';

/** The device's list, and a function that adds the server's matches and unsent records. */
export const useKnownPatients = (query: string) => {
  const list = useRecordSource(usePatientListQuery());
  const debounced = useDebounced(query);
  const server = useRecordSource(usePatientSearchQuery({q: debounced}, {skip: !debounced}));
  const changed = useAppSelector(selectChangedPatients);
  const find = useAppSelector(selectFindPatient);

  const addOtherMatches = useCallback(
    (onDevice: readonly Patient[]) => {
      const all = [...changed, ...onDevice, ...(server.data?.items ?? [])];
      const found = all.flatMap(patient => find(patient.id, patient) ?? []);
      return [...new Map(found.map(patient => [patient.id, patient])).values()];
    },
    [changed, server.data, find],
  );

  const isSearchingServer = !!query && !list.isOffline && (debounced !== query || server.isLoading);
  return {list, addOtherMatches, isSearchingServer, hasAnswer: server.data !== undefined};
};
