import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import {changePasswordInput} from '../../../contract/schemas/signIn';
import {accountRequests} from '../../features/api/accounts/accountRequests';
import {useRequest} from '../../features/cache/useRequest';
import {useToaster} from '../../features/toasts/useToaster';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormSheet} from '../forms/FormSheet';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';
import {NewPasswordField} from '../signIn/NewPasswordField';

export const ChangePasswordSheet = ({onClose}: {onClose: () => void}) => {
  const {t} = useTranslation('accounts');
  const toaster = useToaster();
  const change = useRequest(accountRequests.changePassword);
  const form = useAppForm({
    schema: changePasswordInput,
    defaultValues: {currentPassword: '', password: ''},
    keep: false,
    onSubmit: async values => {
      await change(values);
      toaster.success(t('password.changed'));
    },
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t('password.title')}
      subtitle={t('password.text')}
      form={form}
      onClose={onClose}>
      <FormTextField
        form={form}
        name="currentPassword"
        kind="password"
        icon={LockKeyhole}
        label={t('fields.currentPassword')}
        autoFocus
      />
      <NewPasswordField form={form} name="password" />
    </FormSheet>
  );
};
