import type {Patient} from '../../../contract/schemas/patients';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {useTranslation} from '../../shared/ui/useTranslation';

type Described = Pick<Patient, 'dob' | 'dobIsEstimate' | 'sex' | 'code'> & {diedOn?: string | null};

/** Age, sex and code in one line. For someone who has died it leads with that, and the age stops. */
export const usePatientFacts = () => {
  const {t} = useTranslation('patients');
  const formats = useFormats();
  const today = useToday();
  return ({dob, dobIsEstimate, sex, code, diedOn}: Described) =>
    [
      diedOn && t('death.diedOn', {date: formats.date(diedOn)}),
      formats.age(dob, diedOn ?? today, dobIsEstimate),
      formats.sex(sex),
      code,
    ]
      .filter(Boolean)
      .join(' · ');
};
