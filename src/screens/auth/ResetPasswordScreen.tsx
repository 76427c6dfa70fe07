import {resetPasswordInput} from '../../../contract/schemas/signIn';
import {signInRequests} from '../../features/api/accounts/signInRequests';
import {useRequest} from '../../features/cache/useRequest';
import type {RouteProps} from '../../features/navigation/routes';
import {Button} from '../../shared/ui/Button';
import {ProblemNotice} from '../../shared/ui/ProblemNotice';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useAppForm} from '../../widgets/forms/useAppForm';
import {NewPasswordField} from '../../widgets/signIn/NewPasswordField';
import {SecondStepField} from '../../widgets/signIn/SecondStepField';
import {SignInFrame} from '../../widgets/signIn/SignInFrame';
import {useReplaceSession} from '../../widgets/signIn/useReplaceSession';

export const ResetPasswordScreen = ({route, navigation}: RouteProps<'ResetPassword'>) => {
  const {t} = useTranslation('accounts');
  const token = route.params?.token ?? '';
  const takeOver = useReplaceSession();
  const reset = useRequest(signInRequests.resetPassword);
  const form = useAppForm({
    schema: resetPasswordInput.omit({token: true}),
    defaultValues: {password: '', code: ''},
    keep: false,
    onSubmit: async values => {
      const {email, ...session} = await reset({...values, token});
      await takeOver(session, email);
    },
  });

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
      <NewPasswordField form={form} name="password" autoFocus />
      <SecondStepField form={form} name="code" />
    </SignInFrame>
  );
};
