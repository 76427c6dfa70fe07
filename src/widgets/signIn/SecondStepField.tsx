import {useEffect, useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import {useTranslation} from '../../shared/ui/useTranslation';
import {FormTextField} from '../forms/FormTextField';
import type {BoundField} from '../forms/useField';

/** Appears once the server has asked for a two-step code, or at once if `isKnownOn`. */
export const SecondStepField = <Values extends FieldValues, Output>({
  isKnownOn = false,
  ...field
}: BoundField<Values, Output> & {isKnownOn?: boolean}) => {
  const {t} = useTranslation('accounts');
  const [isShown, setIsShown] = useState(isKnownOn);
  const {problem, setProblem} = field.form;

  useEffect(() => {
    if (problem?.code === 'code_required') {
      setIsShown(true);
      setProblem(undefined);
    }
  }, [problem, setProblem]);

  return (
    isShown && (
      <FormTextField
        {...field}
        kind="integer"
        icon={ShieldCheck}
        label={t('twoStep.code')}
        hint={t('twoStep.codeHint')}
        autoComplete="one-time-code"
        autoFocus={!isKnownOn}
      />
    )
  );
};
