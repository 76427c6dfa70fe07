import {queryVitals} from '../../../contract/rules/chart/queryVitals';
import type {Vitals} from '../../../contract/schemas/visits';
import {useFormats} from '../../features/localisation/useFormats';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useVitalsText} from './useVitalsText';

/** Asks about a figure that is more likely a slip than true. Resolves with whether to save. */
export const useQueryVitals = () => {
  const {t} = useTranslation('labs', {keyPrefix: 'vitals.query'});
  const formats = useFormats();
  const describe = useVitalsText();
  const confirm = useConfirm();

  return async (reading: Vitals, dob: string) => {
    const doubted = queryVitals(reading, dob, reading.date);
    const list = describe(reading)
      .filter(({measures}) => measures.some(measure => doubted.includes(measure)))
      .map(({label, value}) => `${label} ${value}`)
      .join(', ');
    return (
      !list ||
      confirm({
        title: t('title', {list}),
        text: t('text', {age: formats.age(dob, reading.date)}),
        confirmLabel: t('save'),
        cancelLabel: t('change'),
      })
    );
  };
};
