import {StyleSheet, View} from 'react-native';

import {useToday} from '../../features/clock/useClock';
import {space} from '../../shared/theme/metrics';
import {Notice} from '../../shared/ui/Notice';
import {SegmentedTabs} from '../../shared/ui/SegmentedTabs';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormCodeField} from '../forms/FormCodeField';
import {FormDateField} from '../forms/FormDateField';
import type {LinkRecordForm} from './useLinkRecordForm';

const PROOFS = ['dob', 'code'] as const;

/** The second proof that opens a patient's record. */
export const LinkRecordFields = ({form}: {form: LinkRecordForm}) => {
  const {t} = useTranslation('accounts');
  const today = useToday();
  const proof = form.watch('proof');
  return (
    <View style={styles.fields}>
      <SegmentedTabs
        options={PROOFS.map(value => ({value, label: t(`link.${value}`)}))}
        value={proof}
        onChange={value => form.setValue('proof', value)}
      />
      {proof === 'dob' ? (
        <FormDateField form={form} name="dob" label={t('link.dobLabel')} max={today} autoFocus />
      ) : (
        <FormCodeField form={form} name="code" label={t('fields.code')} />
      )}
      <Notice text={t(`link.${proof}Help`)} />
    </View>
  );
};

const styles = StyleSheet.create({fields: {gap: space.md}});
