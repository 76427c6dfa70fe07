import {useTranslation} from 'react-i18next';

import {resetPasswordInput} from '../../../contract/schemas/signIn';
import {signInApi} from '../../features/api/accounts/signInApi';
import {useRequest} from '../../features/cache/useRequest';
import {useRequestForm} from '../../features/forms/useRequestForm';
import type {RouteProps} from '../../features/navigation/routes';
import {Button} from '../../shared/ui/Button';
import {ProblemNotice} from '../../shared/ui/ProblemNotice';
import {NewPasswordField} from '../../widgets/signIn/NewPasswordField';
import {SignInFrame} from '../../widgets/signIn/SignInFrame';
import {useTakeOver} from '../../widgets/signIn/useTakeOver';

export const ResetPasswordScreen = ({route, navigation}: RouteProps<'ResetPassword'>) => {
  const {t} = useTranslation('accounts');
  const token = route.params?.token ?? '';
  const takeOver = useTakeOver();
  const reset = useRequest(signInApi.endpoints.resetPassword);
  const form = useRequestForm(
    resetPasswordInput.pick({password: true}),
    {password: ''},
    async ({password}) => {
      const {email, ...session} = await reset({token, password});
      await takeOver(session, email);
    },
  );

  if (!token || form.problem?.code === 'reset_expired') {
    return (
      <SignInFrame title={t('reset.title')}>
        <ProblemNotice problem="reset_expired" />
        <Button
          variant="link"
          label={t('reset.again')}
          onPress={() => navigation.replace('ForgotPassword')}
        />
      </SignInFrame>
    );
  }
  return (
    <SignInFrame
      title={t('reset.title')}
      text={t('password.text')}
      form={form}
      submitLabel={t('reset.save')}>
      <NewPasswordField
        control={form.control}
        name="password"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </SignInFrame>
  );
};
