import type {FieldValues} from 'react-hook-form';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import {MIN_PASSWORD_LENGTH} from '../../../contract/schemas/signIn';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormTextField} from '../forms/FormTextField';
import type {BoundField} from '../forms/useField';

export const NewPasswordField = <Values extends FieldValues, Output>(
  field: BoundField<Values, Output> & {autoFocus?: boolean},
) => {
  const {t} = useTranslation('accounts');
  return (
    <FormTextField
      {...field}
      kind="password"
      icon={LockKeyhole}
      label={t('fields.newPassword')}
      hint={t('fields.newPasswordHint', {limit: MIN_PASSWORD_LENGTH})}
      autoComplete="new-password"
    />
  );
};
