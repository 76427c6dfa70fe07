import {useCallback} from 'react';

import type {Patient} from '../../../../contract/schemas/patients';
import {useDebounced} from '../../clock/useDebounced';
import {useAppSelector} from '../../redux/hooks';
import {useRecordSource} from '../../cache/useSource';
import {usePatientListQuery, usePatientSearchQuery} from './patientsApi';
import {selectFindPatient, selectTouchedPatients} from './selectPatients';

/** The device's list, and a way to widen its matches with the server's and with unsent records. */
export const useKnownPatients = (query: string) => {
  const list = useRecordSource(usePatientListQuery());
  const asked = useDebounced(query);
  const server = useRecordSource(usePatientSearchQuery(asked, {skip: !asked}));
  const touched = useAppSelector(selectTouchedPatients);
  const draw = useAppSelector(selectFindPatient);

  const widen = useCallback(
    (onDevice: readonly Patient[]) => {
      const all = [...touched, ...onDevice, ...(server.data?.items ?? [])];
      const drawn = all.flatMap(patient => draw(patient.id, patient) ?? []);
      return [...new Map(drawn.map(patient => [patient.id, patient])).values()];
    },
    [touched, server.data, draw],
  );

  const isAsking = !!query && !list.isOffline && (asked !== query || server.isLoading);
  return {list, widen, isAsking, hasAnswer: server.data !== undefined};
};
