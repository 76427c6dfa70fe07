import {useTranslation} from 'react-i18next';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import {changePasswordInput} from '../../../contract/schemas/signIn';
import {accountApi} from '../../features/api/accounts/accountApi';
import {useRequest} from '../../features/cache/useRequest';
import {useRequestForm} from '../../features/forms/useRequestForm';
import {useToaster} from '../../features/toasts/useToaster';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {FormSheet} from '../../shared/ui/modals/FormSheet';
import {NewPasswordField} from '../signIn/NewPasswordField';

export const ChangePasswordSheet = ({onClose}: {onClose: () => void}) => {
  const {t} = useTranslation('accounts');
  const toaster = useToaster();
  const change = useRequest(accountApi.endpoints.changePassword);
  const form = useRequestForm(
    changePasswordInput,
    {currentPassword: '', password: ''},
    async values => {
      await change(values);
      toaster.success(t('password.changed'));
      onClose();
    },
  );
  return (
    <FormSheet
      title={t('password.title')}
      subtitle={t('password.text')}
      form={form}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="currentPassword"
        kind="password"
        icon={LockKeyhole}
        label={t('fields.currentPassword')}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={form.submit} />
    </FormSheet>
  );
};
