import type {ReactNode} from 'react';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';

import {loginInput} from '../../../contract/schemas/signIn';
import {signInRequests} from '../../features/api/accounts/signInRequests';
import {useRequest} from '../../features/cache/useRequest';
import {useSession, useSessionControl} from '../../features/session/useSession';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';
import {ForgotPasswordLink} from './ForgotPasswordLink';
import {SecondStepField} from './SecondStepField';
import {SignInFrame} from './SignInFrame';

type PasswordStepProps = {
  title: string;
  text?: string;
  backAction?: {label: string; onPress: () => unknown};
  children?: ReactNode;
};

/** Signs in by e-mail and password. After a lock it asks for the member who was locked. */
export const PasswordStep = ({children, ...frame}: PasswordStepProps) => {
  const {t} = useTranslation('accounts');
  const {locked} = useSession();
  const {startSession} = useSessionControl();
  const login = useRequest(signInRequests.login);
  const knownEmail = locked?.email ?? '';
  const form = useAppForm({
    schema: loginInput,
    defaultValues: {email: knownEmail, password: '', code: ''},
    keep: false,
    onSubmit: async values =>
      startSession(
        await login({...values, memberId: locked?.id, unlockKey: locked?.unlockKey}),
        values.email,
      ),
  });
  return (
    <SignInFrame {...frame} form={form} submitLabel={t('signIn')}>
      <FormTextField
        form={form}
        name="email"
        kind="email"
        icon={Mail}
        label={t('fields.email')}
        autoComplete="username"
        autoFocus={!knownEmail}
      />
      <FormTextField
        form={form}
        name="password"
        kind="password"
        icon={LockKeyhole}
        label={t('fields.password')}
        autoFocus={Boolean(knownEmail)}
        enterKeyHint="go"
      />
      <SecondStepField form={form} name="code" />
      <ForgotPasswordLink getEmail={() => form.getValues('email')} />
      {children}
    </SignInFrame>
  );
};
