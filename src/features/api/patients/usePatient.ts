import {useMemo} from 'react';

import {useAppSelector} from '../../redux/hooks';
import {useRecordSource, type RecordSource} from '../../cache/useSource';
import {useReportViews} from '../audit/useReportViews';
import {usePatientListQuery, usePatientQuery} from './patientsApi';
import {selectFindPatient, selectPatient, type ShownPatient} from './selectPatients';

/** One patient: from the device's list at once where they are on it, otherwise from the server. */
export const usePatient = (id: string): RecordSource<ShownPatient> => {
  const hasNoList = useAppSelector(state => state.session.member?.role === 'patient');
  const list = useRecordSource(usePatientListQuery(hasNoList));
  const isOnDevice = useAppSelector(state => selectPatient(state, id) !== undefined);
  const fetched = useRecordSource(usePatientQuery({id}, {skip: isOnDevice}));
  const data = useAppSelector(state => selectFindPatient(state)(id, fetched.data));
  const source = isOnDevice || (list.isLoading && !data) ? list : fetched;
  useReportViews('patient', id, data && [data]);

  return useMemo(() => ({...source, data, isLoading: source.isLoading && !data}), [source, data]);
};
