import {v4 as newId} from 'uuid';

import {NO_MEASURES} from '../../../../contract/schemas/measures';
import type {Vitals} from '../../../../contract/schemas/visits';
import {useServerClock, useToday} from '../../clock/useClock';

/** Returns a function that starts an empty reading, taken now. */
export const useNewVitals = () => {
  const today = useToday();
  const clock = useServerClock();
  return (patientId: string): Vitals => ({
    ...NO_MEASURES,
    id: newId(),
    patientId,
    date: today,
    takenAt: clock().toISOString(),
  });
};
