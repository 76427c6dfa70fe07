import {useAppSelector} from '../../redux/hooks';
import {registerPatient} from './patientWrites';

export const NO_RECORDS: never[] = [];

/** A patient whom the server has yet to hear of has no past records, and reading them is refused. */
export const useIsUnregistered = (patientId: string) =>
  useAppSelector(state =>
    registerPatient
      .selectAll(state)
      .some(({input, status}) => input.id === patientId && status !== 'sent'),
  );
