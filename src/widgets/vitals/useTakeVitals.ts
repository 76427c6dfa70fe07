import {useRef} from 'react';

import type {Patient} from '../../../contract/schemas/patients';
import {type Measures, type Vitals} from '../../../contract/schemas/visits';
import {useNewVitals} from '../../features/api/vitals/useNewVitals';
import {recordVitals} from '../../features/api/vitals/vitalsWrites';
import {useSend} from '../../features/outbox/useSend';
import {useQueryVitals} from './useQueryVitals';

/** Saves the vitals of a larger form. Resolves with false if the user goes back to a figure. */
export const useTakeVitals = () => {
  const send = useSend();
  const isMeant = useQueryVitals();
  const newVitals = useNewVitals();
  // If the form's next step fails, a second try corrects this reading and does not add another.
  const sent = useRef<Vitals>(null);

  return async ({id, name, dob}: Patient, measures: Measures) => {
    const vitals = {
      ...(sent.current?.patientId === id ? sent.current : newVitals(id)),
      ...measures,
    };
    if (!(await isMeant(vitals, dob))) {
      return false;
    }
    await send(recordVitals({vitals, patientName: name}));
    sent.current = vitals;
    return true;
  };
};
