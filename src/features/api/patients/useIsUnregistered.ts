import {useAppSelector} from '../../redux/hooks';
import {registerPatient} from './patientWrites';

export const NO_RECORDS: never[] = [];

/** True while the registration is unsent. The server would refuse any read about the patient. */
export const useIsUnregistered = (patientId: string) =>
  useAppSelector(state =>
    registerPatient
      .selectAll(state)
      .some(({input, status}) => input.id === patientId && status !== 'sent'),
  );
