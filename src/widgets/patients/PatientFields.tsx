import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {SEXES} from '../../../contract/schemas/patients';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {hasLargeText} from '../../shared/theme/largeText';
import {space} from '../../shared/theme/metrics';
import {FormChipsField} from '../../shared/ui/fields/FormChipsField';
import {FormDateField} from '../../shared/ui/fields/FormDateField';
import {FormNumberField} from '../../shared/ui/fields/FormNumberField';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import type {PatientForm} from './usePatientForm';

type PatientFieldsProps = {
  control: PatientForm['control'];
  autoFocus?: boolean;
  onSubmit: () => void;
};

export const PatientFields = ({control, autoFocus, onSubmit}: PatientFieldsProps) => {
  const {t} = useTranslation('patients');
  const formats = useFormats();
  const today = useToday();
  // A shared computer must not offer one patient's details for the next.
  const typed = {control, autoComplete: 'off', onSubmitEditing: onSubmit} as const;

  return (
    <View>
      <FormTextField
        {...typed}
        name="name"
        kind="name"
        label={t('fields.name')}
        autoFocus={autoFocus}
      />
      <FormTextField
        {...typed}
        name="phone"
        kind="phone"
        label={t('fields.phone')}
        placeholder={t('fields.optional')}
      />
      <View style={styles.pair}>
        <FormDateField
          {...typed}
          name="dob"
          label={t('fields.dob')}
          max={today}
          style={[styles.dob, hasLargeText() && styles.wholeLine]}
        />
        <FormNumberField
          {...typed}
          name="ageYears"
          kind="decimal"
          label={t('fields.age')}
          style={styles.age}
        />
      </View>
      <FormChipsField
        control={control}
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
