import {useTranslation} from 'react-i18next';
import type {FieldValues} from 'react-hook-form';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import {MIN_PASSWORD_LENGTH} from '../../../contract/schemas/signIn';
import type {BoundField} from '../../shared/ui/fields/boundField';
import {FormTextField} from '../../shared/ui/fields/FormTextField';

type NewPasswordFieldProps = {autoFocus?: boolean; onSubmitEditing: () => void};

export const NewPasswordField = <Values extends FieldValues, Output>(
  field: BoundField<Values, Output> & NewPasswordFieldProps,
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
