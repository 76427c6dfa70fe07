import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useEffect} from 'react';

import type {Margins} from '../../../contract/schemas/paper';
import {IconButton} from '../../shared/ui/IconButton';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormNumberField} from '../forms/FormNumberField';
import {limitMargin, type PaperForm} from './usePaperForm';

const STEP_MM = 5;

/** The buttons change it without a keyboard, which would cover the preview. */
export const MarginField = ({form, side}: {form: PaperForm; side: keyof Margins}) => {
  const {t} = useTranslation('paper');
  const {getValues, setValue} = form;
  const label = t(`margins.${side}`);

  const stepBy = (mm: number) => () =>
    setValue(side, limitMargin(side, getValues(side) + mm), {
      shouldDirty: true,
      shouldValidate: true,
    });

  // A hidden field must not hold up Save.
  useEffect(
    () => () => {
      const allowed = limitMargin(side, getValues(side));
      if (allowed !== getValues(side)) {
        setValue(side, allowed, {shouldValidate: true});
      }
    },
    [getValues, setValue, side],
  );

  const buttons = (
    <>
      <IconButton icon={Minus} label={t('margins.less', {label})} onPress={stepBy(-STEP_MM)} />
      <IconButton icon={Plus} label={t('margins.more', {label})} onPress={stepBy(STEP_MM)} />
    </>
  );

  return <FormNumberField form={form} name={side} label={label} trailing={buttons} />;
};
