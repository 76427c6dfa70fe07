import {useTranslation} from 'react-i18next';

import {codeAnswerInput} from '../../../contract/schemas/signIn';
import {signInApi} from '../../features/api/accounts/signInApi';
import {useAsk} from '../../features/api/useAsk';
import {useRequestForm} from '../../features/api/useRequestForm';
import {useSession, useSessionControl} from '../../features/session/useSession';
import {Notice} from '../../shared/ui/Notice';
import {CodeField} from './CodeField';
import {ResendLink} from './ResendLink';
import {SignInFrame} from './SignInFrame';

type CodeStepProps = {phone: string; onResend: () => Promise<unknown>; onBack: () => void};

export const CodeStep = ({phone, onResend, onBack}: CodeStepProps) => {
  const {t} = useTranslation('accounts');
  const {locked} = useSession();
  const {adopt} = useSessionControl();
  const signIn = useAsk(signInApi.endpoints.signInByCode);
  const form = useRequestForm(codeAnswerInput.pick({code: true}), {code: ''}, async ({code}) =>
    adopt(await signIn({phone, code, memberId: locked?.id})),
  );
  return (
    <SignInFrame
      title={t('code.title')}
      text={t('code.text', {phone})}
      form={form}
      submitLabel={t('signIn')}
      wayOut={{label: t('code.changeNumber'), onPress: onBack}}>
      <CodeField
        control={form.control}
        name="code"
        label={t('fields.code')}
        onComplete={form.submit}
      />
      <ResendLink onResend={onResend} />
      <Notice text={t('code.help')} />
    </SignInFrame>
  );
};
