import Smartphone from 'lucide-react-native/icons/smartphone';

import {PHONE_CODE_MS} from '../../../contract/rules/sessionLimits';
import {codeRequestInput} from '../../../contract/schemas/signIn';
import {useSignInOptionsQuery} from '../../features/api/accounts/accountApi';
import {signInRequests} from '../../features/api/accounts/signInRequests';
import {useRequest} from '../../features/cache/useRequest';
import {useLanguage} from '../../features/localisation/useLanguage';
import {ProblemNotice} from '../../shared/ui/ProblemNotice';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormTextField} from '../../widgets/forms/FormTextField';
import {useAppForm} from '../../widgets/forms/useAppForm';
import {CodeStep} from '../../widgets/signIn/CodeStep';
import {SignInFrame} from '../../widgets/signIn/SignInFrame';
import {useKeptStep} from '../../widgets/signIn/useKeptStep';

export const PhoneSignInScreen = () => {
  const {t} = useTranslation('accounts');
  const {data: options} = useSignInOptionsQuery();
  const language = useLanguage();
  const requestCode = useRequest(signInRequests.requestCode);
  // Both steps share one route, so the number never shows in a browser's address or history.
  const [sentTo, setSentTo] = useKeptStep<string>('codeStep', PHONE_CODE_MS);
  const form = useAppForm({
    schema: codeRequestInput,
    defaultValues: {phone: ''},
    keep: false,
    onSubmit: async values => {
      await requestCode({...values, language});
      setSentTo(values.phone);
    },
  });

  if (options?.hasSms === false) {
    return (
      <SignInFrame title={t('phone.title')}>
        <ProblemNotice problem="phone_sign_in_unavailable" />
      </SignInFrame>
    );
  }
  if (sentTo) {
    return (
      <CodeStep
        phone={sentTo}
        onResend={() => requestCode({phone: sentTo, language})}
        onBack={() => {
          form.setValue('phone', sentTo);
          setSentTo(undefined);
        }}
      />
    );
  }
  return (
    <SignInFrame
      title={t('phone.title')}
      text={t('phone.text')}
      form={form}
      submitLabel={t('phone.send')}>
      <FormTextField
        form={form}
        name="phone"
        kind="phone"
        icon={Smartphone}
        label={t('fields.phone')}
        autoComplete="tel"
        autoFocus
      />
    </SignInFrame>
  );
};
