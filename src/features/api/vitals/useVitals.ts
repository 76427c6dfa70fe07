import {useMemo} from 'react';

import {pickShown} from '../../cache/useSource';
import {usePendingRows} from '../../outbox/usePending';
import {useIsUnregistered} from '../patients/useIsUnregistered';
import {vitalsApi} from './vitalsApi';

/** A patient's readings, newest first, with those still queued. */
export const useVitals = (patientId: string) => {
  const skip = useIsUnregistered(patientId);
  const {currentData} = vitalsApi.useVitalsQuery({patientId}, {selectFromResult: pickShown, skip});
  const rows = usePendingRows(vitalsApi.pending, currentData?.items, patientId);

  return useMemo(() => [...rows].sort((a, b) => (a.takenAt < b.takenAt ? 1 : -1)), [rows]);
};
