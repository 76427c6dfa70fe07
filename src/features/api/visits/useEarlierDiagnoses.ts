import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';

import {useAppSelector} from '../../redux/hooks';
import {visitsApi} from './visitsApi';

/** Those of the patient's other visits, as far as they are loaded. A consultation loads them. */
export const useEarlierDiagnoses = (patientId: string, visitId?: string) => {
  const select = useMemo(() => visitsApi.endpoints.patientVisits.select({patientId}), [patientId]);
  const visits = useAppSelector(
    state => select(state).data?.pages[0]?.items.filter(({id}) => id !== visitId) ?? [],
    shallowEqual,
  );
  return useMemo(() => visits.map(({diagnosis, date}) => ({text: diagnosis, date})), [visits]);
};
