import {useState} from 'react';
import Mail from 'lucide-react-native/icons/mail';

import {forgotPasswordInput} from '../../../contract/schemas/signIn';
import {signInRequests} from '../../features/api/accounts/signInRequests';
import {useRequest} from '../../features/cache/useRequest';
import type {RouteProps} from '../../features/navigation/routes';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormTextField} from '../../widgets/forms/FormTextField';
import {useAppForm} from '../../widgets/forms/useAppForm';
import {MailSentStep} from '../../widgets/signIn/MailSentStep';
import {SignInFrame} from '../../widgets/signIn/SignInFrame';

export const ForgotPasswordScreen = ({route}: RouteProps<'ForgotPassword'>) => {
  const {t} = useTranslation('accounts');
  const askForLink = useRequest(signInRequests.forgotPassword);
  const [sentTo, setSentTo] = useState<string>();
  const form = useAppForm({
    schema: forgotPasswordInput,
    defaultValues: {email: route.params?.email ?? ''},
    keep: false,
    onSubmit: async values => {
      await askForLink(values);
      setSentTo(values.email);
    },
  });

  if (sentTo) {
    return (
      <MailSentStep
        text={t('forgot.sent', {email: sentTo})}
        onCorrect={() => setSentTo(undefined)}
      />
    );
  }
  return (
    <SignInFrame
      title={t('forgot.title')}
      text={t('forgot.text')}
      form={form}
      submitLabel={t('forgot.send')}>
      <FormTextField
        form={form}
        name="email"
        kind="email"
        icon={Mail}
        label={t('fields.email')}
        autoComplete="email"
        autoFocus
      />
    </SignInFrame>
  );
};
