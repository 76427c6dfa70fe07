import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';

import type {Patient} from '../../../contract/schemas/patients';
import {
  type Measure,
  type Measures,
  measuresInput,
  NO_MEASURES,
  type Vitals,
} from '../../../contract/schemas/visits';
import {recordVitals, removeVitals} from '../../features/api/visits/visitWrites';
import {useServerClock, useToday} from '../../features/clock/useClock';
import {useSend} from '../../features/outbox/useSend';
import {Button} from '../../shared/ui/Button';
import {FieldPair} from '../../shared/ui/fields/FieldPair';
import {FormNumberField} from '../../shared/ui/fields/FormNumberField';
import {FormSheet} from '../../shared/ui/modals/FormSheet';
import {useLockedPress} from '../../shared/ui/useLockedPress';
import {useSaving} from '../../shared/ui/useSaving';

const FIELD_PAIRS: Measure[][] = [
  ['weightKg', 'heightCm'],
  ['systolic', 'diastolic'],
  ['pulse', 'spo2'],
  ['temperature'],
];
const DECIMALS: Measure[] = ['weightKg', 'heightCm', 'temperature'];

type VitalsSheetProps = {
  patient: Pick<Patient, 'id' | 'name'>;
  /** The reading to correct. Left out, a new one is taken. */
  reading?: Vitals;
  onClose: () => void;
};

export const VitalsSheet = ({patient, reading, onClose}: VitalsSheetProps) => {
  const {t} = useTranslation('records');
  const send = useSend();
  const today = useToday();
  const clock = useServerClock();
  const {problem, closeAfter} = useSaving(onClose);
  const defaultValues: Measures = reading ?? NO_MEASURES;
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(measuresInput),
    defaultValues,
  });
  const patientName = patient.name;

  const handleSave = handleSubmit(measures => {
    const base = reading ?? {
      ...NO_MEASURES,
      id: newId(),
      patientId: patient.id,
      date: today,
      takenAt: clock().toISOString(),
    };
    return closeAfter(send(recordVitals({vitals: {...base, ...measures}, patientName})));
  });
  const {handlePress, isRunning} = useLockedPress(handleSave);

  return (
    <FormSheet
      title={t('vitals.title')}
      subtitle={patientName}
      onClose={onClose}
      form={{submit: handlePress, isBusy: isRunning, isDirty: formState.isDirty, problem}}>
      {FIELD_PAIRS.map(pair => (
        <FieldPair key={pair[0]}>
          {pair.map(name => (
            <FormNumberField
              key={name}
              control={control}
              name={name}
              label={t(`vitals.fields.${name}`)}
              kind={DECIMALS.includes(name) ? 'decimal' : 'integer'}
              autoFocus={name === 'weightKg'}
              onSubmitEditing={handlePress}
            />
          ))}
        </FieldPair>
      ))}
      {reading && (
        <Button
          variant="link"
          label={t('vitals.remove')}
          onPress={() => closeAfter(send(removeVitals({vitals: reading, patientName})))}
        />
      )}
    </FormSheet>
  );
};
