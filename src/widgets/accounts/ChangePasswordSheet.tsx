import {useTranslation} from 'react-i18next';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import {changePasswordInput} from '../../../contract/schemas/signIn';
import {accountApi} from '../../features/api/accounts/accountApi';
import {useAsk} from '../../features/api/accounts/useAsk';
import {useToaster} from '../../features/toasts/useToaster';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {NewPasswordField} from '../signIn/NewPasswordField';
import {useRequestForm} from '../signIn/useRequestForm';
import {RequestSheet} from './RequestSheet';

export const ChangePasswordSheet = ({onClose}: {onClose: () => void}) => {
  const {t} = useTranslation(['accounts', 'common']);
  const toaster = useToaster();
  const change = useAsk(accountApi.endpoints.changePassword);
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
    <RequestSheet
      title={t('password.title')}
      subtitle={t('password.text')}
      form={form}
      submitLabel={t('common:actions.save')}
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
    </RequestSheet>
  );
};
