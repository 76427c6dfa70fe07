import type {TakenNow} from '../../features/api/chart/usePatientPast';
import {useFormats} from '../../features/localisation/useFormats';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useItemText} from '../prescribing/useItemText';

/** A current medicine's directions, how long it goes on, and what is wrong with its supply. */
export const useCourseText = () => {
  const {t} = useTranslation('chart', {keyPrefix: 'medicines'});
  const formats = useFormats();
  const describe = useItemText();

  return (medicine: TakenNow) => {
    const {dose, frequency, endDate, isLongTerm, isNotSupplied, refillOverdueDays} = medicine;
    const date = formats.date(medicine.takenSince);
    if (!endDate) {
      const directions = [dose, frequency].filter(Boolean).join(', ') || t('noDirections');
      return {directions, length: t('fromElsewhere', {date}), supply: ''};
    }
    return {
      directions: describe(medicine).wording,
      length: isLongTerm ? t('longTermSince', {date}) : t('until', {date: formats.date(endDate)}),
      supply: [
        isNotSupplied && t('notSupplied'),
        refillOverdueDays > 0 && t('overdueBy', {count: refillOverdueDays}),
      ]
        .filter(Boolean)
        .join(' · '),
    };
  };
};
