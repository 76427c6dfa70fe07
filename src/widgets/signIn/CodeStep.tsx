import {codeAnswerInput} from '../../../contract/schemas/signIn';
import {signInRequests} from '../../features/api/accounts/signInRequests';
import {useRequest} from '../../features/cache/useRequest';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useSession, useSessionControl} from '../../features/session/useSession';
import {Button} from '../../shared/ui/Button';
import {Notice} from '../../shared/ui/Notice';
import {ProblemNotice} from '../../shared/ui/ProblemNotice';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormCodeField} from '../forms/FormCodeField';
import {useAppForm} from '../forms/useAppForm';
import {ResendLink} from './ResendLink';
import {SignInFrame} from './SignInFrame';

type CodeStepProps = {phone: string; onResend: () => Promise<unknown>; onBack: () => void};

export const CodeStep = ({phone, onResend, onBack}: CodeStepProps) => {
  const {t} = useTranslation('accounts');
  const navigation = useAppNavigation();
  const {locked} = useSession();
  const {startSession} = useSessionControl();
  const signIn = useRequest(signInRequests.signInByCode);
  const form = useAppForm({
    schema: codeAnswerInput.pick({code: true}),
    defaultValues: {code: ''},
    keep: false,
    onSubmit: async ({code}) => startSession(await signIn({phone, code, memberId: locked?.id})),
  });

  if (form.problem?.code === 'two_step_needs_password') {
    return (
      <SignInFrame title={t('twoStep.title')}>
        <ProblemNotice problem={form.problem} />
        <Button
          label={t('start.email')}
          onPress={() => (locked ? navigation.goBack() : navigation.replace('EmailSignIn'))}
        />
      </SignInFrame>
    );
  }
  return (
    <SignInFrame
      title={t('code.title')}
      text={t('code.text', {phone})}
      form={form}
      submitLabel={t('signIn')}
      backAction={{label: t('code.changeNumber'), onPress: onBack}}>
      <FormCodeField form={form} name="code" label={t('fields.code')} />
      <ResendLink onResend={onResend} />
      <Notice text={t('code.help')} />
    </SignInFrame>
  );
};
