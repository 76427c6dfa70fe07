import {StyleSheet} from 'react-native';

import {space} from '../../shared/theme/metrics';
import {ChoiceChips} from '../../shared/ui/ChoiceChips';
import {FieldPair} from '../../shared/ui/fields/FieldPair';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormDateField} from '../forms/FormDateField';
import {FormTextField} from '../forms/FormTextField';
import type {LetterEditor} from './useLetterForm';

const REST_DAYS = [1, 2, 3, 5, 7];

export const LetterChoiceFields = ({editor: {form, values, change}}: {editor: LetterEditor}) => {
  const {t} = useTranslation('letters', {keyPrefix: 'fields'});

  if (values.template === 'referral') {
    return (
      <FormTextField
        form={form}
        name="referTo"
        label={t('referTo')}
        placeholder={t('referToExample')}
      />
    );
  }
  if (values.template === 'fitness') {
    return <FormDateField form={form} name="from" label={t('fitFrom')} />;
  }
  return (
    <>
      <FieldPair>
        <FormDateField form={form} name="from" label={t('restFrom')} />
        <FormTextField form={form} name="days" kind="integer" label={t('restDays')} />
      </FieldPair>
      <ChoiceChips
        isCompact
        isSingleLine
        label={t('usualRest')}
        options={REST_DAYS.map(count => ({value: String(count), label: t('days', {count})}))}
        value={values.days}
        onChange={days => change({days})}
        style={styles.chips}
      />
    </>
  );
};

const styles = StyleSheet.create({chips: {marginBottom: space.sm}});
