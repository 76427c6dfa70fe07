import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {SEXES} from '../../../contract/schemas/patients';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {hasLargeText} from '../../shared/theme/largeText';
import {space} from '../../shared/theme/metrics';
import {FormChipsField} from '../forms/FormChipsField';
import {FormDateField} from '../forms/FormDateField';
import {FormNumberField} from '../forms/FormNumberField';
import {FormTextField} from '../forms/FormTextField';
import type {PatientForm} from './usePatientSchema';

type PatientFieldsProps = {form: PatientForm; autoFocus?: boolean};

export const PatientFields = ({form, autoFocus}: PatientFieldsProps) => {
  const {t} = useTranslation('patients');
  const formats = useFormats();
  const today = useToday();
  const {watch, getFieldState, trigger} = form;

  // An age also settles the error under the date of birth.
  useEffect(
    () =>
      watch((_values, {name}) => {
        if (name === 'ageYears' && getFieldState('dob').invalid) {
          void trigger('dob');
        }
      }).unsubscribe,
    [watch, getFieldState, trigger],
  );

  return (
    <View>
      <FormTextField
        form={form}
        name="name"
        kind="name"
        label={t('fields.name')}
        autoFocus={autoFocus}
      />
      <FormTextField
        form={form}
        name="phone"
        kind="phone"
        label={t('fields.phone')}
        placeholder={t('fields.optional')}
      />
      <View style={styles.pair}>
        <FormDateField
          form={form}
          name="dob"
          label={t('fields.dob')}
          max={today}
          style={[styles.dob, hasLargeText() && styles.wholeLine]}
        />
        <FormNumberField
          form={form}
          name="ageYears"
          kind="decimal"
          label={t('fields.age')}
          style={styles.age}
        />
      </View>
      <FormChipsField
        form={form}
        name="sex"
        label={t('fields.sex')}
        options={SEXES.map(value => ({value, label: formats.sex(value)}))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.gutter},
  wholeLine: {flexBasis: '100%'},
  dob: {flexGrow: 3, flexBasis: 180},
  age: {flexGrow: 1, flexBasis: 140},
});
