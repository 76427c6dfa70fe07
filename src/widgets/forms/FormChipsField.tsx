import type {FieldValues} from 'react-hook-form';
import {View, type ViewStyle} from 'react-native';

import {ChoiceChips} from '../../shared/ui/ChoiceChips';
import {type FieldProps, FieldShell} from '../../shared/ui/fields/FieldShell';
import type {Option} from '../../shared/ui/option';
import {useTranslation} from '../../shared/ui/useTranslation';
import {type BoundField, useField} from './useField';

type ChipsProps = FieldProps & {
  options: readonly Option<unknown>[];
  isCompact?: boolean;
  chipStyle?: ViewStyle;
};

export const FormChipsField = <Values extends FieldValues, Output>({
  form,
  name,
  options,
  isCompact,
  chipStyle,
  ...shell
}: BoundField<Values, Output> & ChipsProps) => {
  const {t} = useTranslation();
  const {value, onChange, error, inputProps} = useField(form, name);

  return (
    <FieldShell error={error === 'required' ? t('fields.chooseOne') : error} {...shell}>
      <View ref={inputProps.ref} collapsable={false}>
        <ChoiceChips
          label={shell.label}
          options={options}
          isCompact={isCompact}
          chipStyle={chipStyle}
          value={value}
          onChange={onChange}
        />
      </View>
    </FieldShell>
  );
};
