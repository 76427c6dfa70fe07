import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {Notice} from '../../shared/ui/Notice';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {KeyboardScrollView} from '../../shared/ui/screen/KeyboardScrollView';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormFooter} from '../forms/FormFooter';
import {AllergyField} from './AllergyField';
import {PatientFields} from './PatientFields';
import {PatientRow} from './PatientRow';
import type {Registration} from './useRegistration';

type RegistrationFormProps = {
  registration: Registration;
  submitLabel: string;
  autoFocus?: boolean;
  /** More fields, at the end. */
  children?: ReactNode;
};

export const RegistrationForm = ({
  registration,
  submitLabel,
  autoFocus,
  children,
}: RegistrationFormProps) => {
  const {t} = useTranslation('patients');
  const {form, lookAlikes, registeredName, pick} = registration;

  return (
    <View style={styles.form}>
      <KeyboardScrollView>
        <Card variant="form">
          <PatientFields form={form} autoFocus={autoFocus} />
        </Card>
        {lookAlikes.length > 0 && (
          <GroupedCard caption={t('lookAlikes.title')} variant="rows">
            {lookAlikes.map(patient => (
              <PatientRow key={patient.id} patient={patient} onPress={pick} />
            ))}
          </GroupedCard>
        )}
        <Card variant="form">
          <AllergyField form={form} name="allergyAnswer" />
        </Card>
        {children}
      </KeyboardScrollView>
      <Gutter style={styles.foot}>
        {!!registeredName && !form.isBusy && (
          <Notice tone="warning" text={t('alreadySaved', {name: registeredName})} />
        )}
        <FormFooter form={form} submitLabel={submitLabel} />
      </Gutter>
    </View>
  );
};

const styles = StyleSheet.create({
  form: {flex: 1},
  foot: {gap: space.sm, paddingVertical: space.gutter},
});
