import {useMemo} from 'react';

import {pickShownPages, useListSource, usePagedSource} from '../../cache/useSource';
import {usePendingRows} from '../../outbox/usePending';
import {useReportViews} from '../audit/useReportViews';
import {useIsUnregistered} from '../patients/useIsUnregistered';
import {vitalsApi} from './vitalsApi';

/** A patient's readings, newest first, with those still queued. Only `all` has those entered in error. */
export const useVitalsList = (patientId: string) => {
  const skip = useIsUnregistered(patientId);
  const {items, loadMore} = usePagedSource(
    vitalsApi.useVitalsInfiniteQuery({patientId}, {selectFromResult: pickShownPages, skip}),
  );
  const rows = usePendingRows(vitalsApi.pending, items, patientId);
  useReportViews('vitals', patientId, items);

  return useMemo(() => {
    const all = [...rows].sort((a, b) => (a.takenAt < b.takenAt ? 1 : -1));
    return {all, valid: all.filter(reading => !reading.enteredInErrorAt), loadMore};
  }, [rows, loadMore]);
};

export const useVitals = (patientId: string) => useVitalsList(patientId).valid;

export const useCorrections = (id: string) => {
  useReportViews('vitals', id);
  return useListSource(vitalsApi.useVitalsHistoryQuery({id}));
};
