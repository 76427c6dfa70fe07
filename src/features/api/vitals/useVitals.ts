import {useMemo} from 'react';

import {useAppSelector} from '../../redux/hooks';
import {pickShown} from '../../cache/useSource';
import {useIsUnregistered} from '../patients/useIsUnregistered';
import {useVitalsQuery} from '../visits/visitsApi';
import {recordVitals, removeVitals} from '../visits/visitWrites';

/** A patient's readings, newest first, with those still queued. */
export const useVitals = (patientId: string) => {
  const skip = useIsUnregistered(patientId);
  const known = useVitalsQuery(patientId, {selectFromResult: pickShown, skip}).currentData?.items;
  const recorded = useAppSelector(recordVitals.selectPending);
  const removed = useAppSelector(removeVitals.selectPending);

  return useMemo(() => {
    const queued = recorded
      .map(({input}) => input.vitals)
      .filter(vitals => vitals.patientId === patientId);
    const byId = new Map([...(known ?? []), ...queued].map(vitals => [vitals.id, vitals]));
    removed.forEach(({input}) => byId.delete(input.vitals.id));
    return [...byId.values()].sort((a, b) => (a.takenAt < b.takenAt ? 1 : -1));
  }, [known, recorded, removed, patientId]);
};
