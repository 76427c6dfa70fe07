import {useTranslation} from 'react-i18next';

import {temperatureUnit} from '../../../contract/rules/visits/temperatureUnit';
import type {StoredMeasures} from '../../../contract/schemas/visits';

/** A reading's measures as label and value, leaving out those that were not taken. */
export const useVitalsText = () => {
  const {t} = useTranslation('records');
  return ({weightKg, heightCm, systolic, diastolic, pulse, temperature, spo2}: StoredMeasures) =>
    [
      {label: t('vitals.weight'), value: weightKg && t('vitals.kg', {value: weightKg})},
      {label: t('vitals.pressure'), value: systolic && `${systolic}/${diastolic}`},
      {label: t('vitals.pulse'), value: pulse},
      {
        label: t('vitals.temperature'),
        value: temperature && `${temperature} ${temperatureUnit(temperature)}`,
      },
      {label: t('vitals.oxygen'), value: spo2 && `${spo2}%`},
      {label: t('vitals.height'), value: heightCm && t('vitals.cm', {value: heightCm})},
    ].flatMap(({label, value}) => (value ? {label, value} : []));
};
