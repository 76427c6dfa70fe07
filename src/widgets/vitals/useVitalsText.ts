import {temperatureUnit} from '../../../contract/rules/visits/temperatureUnit';
import type {Measure, StoredMeasures} from '../../../contract/schemas/visits';
import {useTranslation} from '../../shared/ui/useTranslation';

const figure = (label: string, value: string | number | null, ...measures: Measure[]) =>
  value ? [{label, value, measures}] : [];

/** A reading's measures as label and value, leaving out those that were not taken. */
export const useVitalsText = () => {
  const {t} = useTranslation('records');
  return ({
    weightKg,
    heightCm,
    systolic,
    diastolic,
    pulse,
    temperature,
    spo2,
    sugar,
  }: StoredMeasures) => [
    ...figure(t('vitals.weight'), weightKg && t('vitals.kg', {value: weightKg}), 'weightKg'),
    ...figure(
      t('vitals.pressure'),
      systolic && `${systolic}/${diastolic}`,
      'systolic',
      'diastolic',
    ),
    ...figure(t('vitals.pulse'), pulse, 'pulse'),
    ...figure(
      t('vitals.temperature'),
      temperature && `${temperature} ${temperatureUnit(temperature)}`,
      'temperature',
    ),
    ...figure(t('vitals.oxygen'), spo2 && `${spo2}%`, 'spo2'),
    ...figure(t('vitals.sugar'), sugar && `${sugar} mg/dL`, 'sugar'),
    ...figure(t('vitals.height'), heightCm && t('vitals.cm', {value: heightCm}), 'heightCm'),
  ];
};
