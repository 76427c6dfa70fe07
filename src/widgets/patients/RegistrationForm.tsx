import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {ProblemNotice} from '../../shared/ui/ProblemNotice';
import {FormFrame} from '../../shared/ui/screen/FormFrame';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {AllergyField} from './AllergyField';
import {PatientFields} from './PatientFields';
import {PatientRow} from './PatientRow';
import type {Registration} from './useRegistration';

type RegistrationFormProps = {registration: Registration; submitLabel: string; autoFocus?: boolean};

export const RegistrationForm = ({registration, submitLabel, autoFocus}: RegistrationFormProps) => {
  const {t} = useTranslation('patients');
  const {control, answer, setAnswer, lookAlikes, problem, isSaving, submit, onDone} = registration;

  return (
    <View style={styles.form}>
      <FormFrame>
        <Card variant="form">
          <PatientFields control={control} autoFocus={autoFocus} onSubmit={submit} />
        </Card>
        {lookAlikes.length > 0 && (
          <GroupedCard caption={t('lookAlikes.title')} variant="rows">
            {lookAlikes.map(patient => (
              <PatientRow key={patient.id} patient={patient} onPress={onDone} />
            ))}
          </GroupedCard>
        )}
        <Card variant="form">
          <AllergyField value={answer} onChange={setAnswer} />
        </Card>
      </FormFrame>
      <Gutter style={styles.foot}>
        <ProblemNotice problem={problem} />
        <Button label={submitLabel} isBusy={isSaving} onPress={submit} />
      </Gutter>
    </View>
  );
};

const styles = StyleSheet.create({
  form: {flex: 1},
  foot: {gap: space.sm, paddingVertical: space.gutter},
});
