import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useWatch} from 'react-hook-form';

import {useToday} from '../../features/clock/useClock';
import {space} from '../../shared/theme/metrics';
import {FormDateField} from '../../shared/ui/fields/FormDateField';
import {Notice} from '../../shared/ui/Notice';
import {SegmentedTabs} from '../../shared/ui/SegmentedTabs';
import {CodeField} from './CodeField';
import type {LinkForm} from './useLinkForm';

const PROOFS = ['dob', 'code'] as const;

/** The second proof that opens a patient's record. */
export const LinkFields = ({form: {control, setValue, submit}}: {form: LinkForm}) => {
  const {t} = useTranslation('accounts');
  const today = useToday();
  const proof = useWatch({control, name: 'proof'});
  return (
    <View style={styles.fields}>
      <SegmentedTabs
        options={PROOFS.map(value => ({value, label: t(`link.${value}`)}))}
        value={proof}
        onChange={value => setValue('proof', value)}
      />
      {proof === 'dob' ? (
        <FormDateField
          control={control}
          name="dob"
          label={t('link.dobLabel')}
          max={today}
          autoFocus
          onSubmitEditing={submit}
        />
      ) : (
        <CodeField control={control} name="code" label={t('fields.code')} onComplete={submit} />
      )}
      <Notice text={t(`link.${proof}Help`)} />
    </View>
  );
};

const styles = StyleSheet.create({fields: {gap: space.md}});
