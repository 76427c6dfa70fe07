import type {Patient} from '../../../contract/schemas/patients';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';

/** Age, sex and code in one line. */
export const usePatientFacts = () => {
  const formats = useFormats();
  const today = useToday();
  return ({
    dob,
    dobIsEstimate,
    sex,
    code,
  }: Pick<Patient, 'dob' | 'dobIsEstimate' | 'sex' | 'code'>) =>
    [formats.age(dob, today, dobIsEstimate), formats.sex(sex), code].filter(Boolean).join(' · ');
};
