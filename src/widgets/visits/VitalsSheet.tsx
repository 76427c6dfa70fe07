import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {v4 as newId} from 'uuid';

import type {Patient} from '../../../contract/schemas/patients';
import {
  type Measure,
  measuresInput,
  NO_MEASURES,
  type Vitals,
} from '../../../contract/schemas/visits';
import {type ApiError, toApiError} from '../../features/api/client/apiError';
import {recordVitals, removeVitals} from '../../features/api/visits/visitWrites';
import {useServerClock, useToday} from '../../features/clock/useClock';
import {useSend} from '../../features/outbox/useSend';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {ButtonRow} from '../../shared/ui/ButtonRow';
import {FormNumberField} from '../../shared/ui/fields/FormNumberField';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {ProblemNotice} from '../../shared/ui/ProblemNotice';
import {useLockedPress} from '../../shared/ui/useLockedPress';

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
  const {t} = useTranslation(['records', 'common']);
  const send = useSend();
  const today = useToday();
  const clock = useServerClock();
  const [problem, setProblem] = useState<ApiError>();
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(measuresInput),
    defaultValues: reading ?? NO_MEASURES,
  });
  const patientName = patient.name;

  const closeAfter = (saving: Promise<unknown>) =>
    saving.then(onClose, error => setProblem(toApiError(error)));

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
    <Sheet
      title={t('vitals.title')}
      subtitle={patientName}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={
        <>
          <ProblemNotice problem={problem} />
          <ButtonRow>
            <Button variant="grey" label={t('common:actions.cancel')} onPress={onClose} />
            <Button label={t('common:actions.save')} isBusy={isRunning} onPress={handlePress} />
          </ButtonRow>
        </>
      }>
      {FIELD_PAIRS.map(pair => (
        <View key={pair[0]} style={styles.pair}>
          {pair.map(name => (
            <FormNumberField
              key={name}
              control={control}
              name={name}
              label={t(`vitals.fields.${name}`)}
              kind={DECIMALS.includes(name) ? 'decimal' : 'integer'}
              autoFocus={name === 'weightKg'}
              onSubmitEditing={handlePress}
              style={styles.half}
            />
          ))}
        </View>
      ))}
      {reading && (
        <Button
          variant="link"
          label={t('vitals.remove')}
          onPress={() => closeAfter(send(removeVitals({vitals: reading, patientName})))}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', gap: space.gutter},
  half: {flex: 1},
});
