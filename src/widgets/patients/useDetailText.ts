import type {Detail} from '../../../contract/rules/patients/mergeDetails';
import type {Patient} from '../../../contract/schemas/patients';
import {useToday} from '../../features/clock/useClock';
import {formatPhone} from '../../features/localisation/formatPhone';
import {LANGUAGE_OPTIONS} from '../../features/localisation/languages';
import {useFormats} from '../../features/localisation/useFormats';
import {useTranslation} from '../../shared/ui/useTranslation';

/** One of a patient's details in words. */
export const useDetailText = () => {
  const {t} = useTranslation(['patients', 'common']);
  const formats = useFormats();
  const today = useToday();

  return (patient: Patient, detail: Detail) => {
    const {name, dob, address, diedOn, pregnancyDueDate, breastfeedingSince} = patient;
    const texts: Record<Detail, string | null | undefined> = {
      name,
      dob: patient.dobIsEstimate ? formats.age(dob, today, true) : formats.date(dob),
      sex: formats.sex(patient.sex),
      phone: formatPhone(patient.phone),
      address,
      language: LANGUAGE_OPTIONS.find(({value}) => value === patient.language)?.label,
      wantsNotices: t(patient.wantsNotices ? 'fields.on' : 'fields.off'),
      diedOn: diedOn ? t('death.diedOn', {date: formats.date(diedOn)}) : t('death.living'),
      pregnancyDueDate: pregnancyDueDate && formats.date(pregnancyDueDate),
      isBreastfeeding: breastfeedingSince && formats.date(breastfeedingSince),
    };
    return texts[detail] || t('common:states.notSet');
  };
};
