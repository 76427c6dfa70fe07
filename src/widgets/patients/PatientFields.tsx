import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import {SEXES} from '../../../contract/schemas/patients';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {hasLargeText} from '../../shared/theme/largeText';
import {space} from '../../shared/theme/metrics';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormChipsField} from '../forms/FormChipsField';
import {FormDateField} from '../forms/FormDateField';
import {FormTextField} from '../forms/FormTextField';
import type {PatientForm} from './usePatientSchema';

type PatientFieldsProps = {form: PatientForm; autoFocus?: boolean};

/** An age typed over a record's birth date replaces it. Erasing the age brings the date back. */
const useAgeOverBirthDate = ({watch, setValue, getFieldState, trigger, formState}: PatientForm) => {
  const stored = formState.defaultValues?.dob;
  useEffect(
    () =>
      watch(({age, dob}, {name, type}) => {
        if (type !== 'change' || name !== 'age') {
          return;
        }
        if (stored && (!dob || dob === stored)) {
          setValue('dob', age ? '' : stored, {shouldDirty: true});
        }
        // An age also settles the error under the date of birth.
        if (getFieldState('dob').invalid) {
          void trigger('dob');
        }
      }).unsubscribe,
    [watch, setValue, getFieldState, trigger, stored],
  );
};

export const PatientFields = ({form, autoFocus}: PatientFieldsProps) => {
  const {t} = useTranslation('patients');
  const formats = useFormats();
  const today = useToday();
  useAgeOverBirthDate(form);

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
        <FormTextField
          form={form}
          name="age"
          kind="measure"
          label={t('fields.age')}
          hint={t('fields.ageHint')}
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
