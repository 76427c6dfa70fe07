import {useMemo} from 'react';

import {usePendingRows} from '../../outbox/usePending';
import {pickShown, pickShownPages, usePagedSource} from '../../cache/useSource';
import {useIsUnregistered} from '../patients/useIsUnregistered';
import {findStartingVisit} from './startingVisits';
import {useOpenVisitsQuery, usePatientVisitsInfiniteQuery, visitsApi} from './visitsApi';

export const usePatientVisits = (patientId: string) => {
  const skip = useIsUnregistered(patientId);
  const source = usePagedSource(
    usePatientVisitsInfiniteQuery({patientId}, {selectFromResult: pickShownPages, skip}),
  );
  const known = usePendingRows(visitsApi.pending, source.items, patientId);
  return useMemo(
    () => ({
      ...source,
      items: skip || source.items ? known : undefined,
      known,
      stored: source.items,
    }),
    [skip, source, known],
  );
};

/** The signed-in doctor's visits that are not finished. */
export const useOpenVisits = () => {
  const visits = usePendingRows(
    visitsApi.pending,
    useOpenVisitsQuery(undefined, {selectFromResult: pickShown}).currentData?.items,
  );
  return useMemo(() => visits.filter(visit => visit.status === 'open'), [visits]);
};

/** A visit is found only under its own patient. */
export const useVisit = (visitId: string, patientId: string) => {
  const {known, ...source} = usePatientVisits(patientId);
  const open = [...useOpenVisits(), findStartingVisit(visitId)].filter(
    visit => visit?.patientId === patientId,
  );
  return {...source, data: [...known, ...open].find(visit => visit?.id === visitId)};
};
