import {useMemo} from 'react';

import {isDeepEqual} from '../../cache/sharing';
import {useAppSelector} from '../../redux/hooks';
import {visitsApi} from './visitsApi';

/** Those of the patient's other visits, as far as they are loaded. A consultation loads them. */
export const useEarlierDiagnoses = (patientId: string, visitId?: string) => {
  const select = useMemo(() => visitsApi.endpoints.patientVisits.select({patientId}), [patientId]);
  return useAppSelector(
    state =>
      (select(state).data?.pages[0]?.items ?? [])
        .filter(({id}) => id !== visitId)
        .map(({diagnosis, date}) => ({text: diagnosis, date})),
    isDeepEqual,
  );
};
