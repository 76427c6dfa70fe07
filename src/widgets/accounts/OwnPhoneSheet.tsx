import {useState} from 'react';

import {type OwnPhoneInput, codeAnswerInput, ownPhoneInput} from '../../../contract/schemas/signIn';
import {accountRequests} from '../../features/api/accounts/accountRequests';
import {useRequest} from '../../features/cache/useRequest';
import {useLanguage} from '../../features/localisation/useLanguage';
import {formatPhone} from '../../features/localisation/formatPhone';
import {useToaster} from '../../features/toasts/useToaster';
import {Button} from '../../shared/ui/Button';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormCodeField} from '../forms/FormCodeField';
import {FormSheet} from '../forms/FormSheet';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';
import {ResendLink} from '../signIn/ResendLink';
import {ConfirmPasswordSheet} from './ConfirmPasswordSheet';

type OwnPhoneSheetProps = {hasPhone: boolean; onClose: () => void};

export const OwnPhoneSheet = ({hasPhone, onClose}: OwnPhoneSheetProps) => {
  const {t} = useTranslation(['accounts', 'common']);
  const toaster = useToaster();
  const language = useLanguage();
  const requestCode = useRequest(accountRequests.requestOwnCode);
  const verify = useRequest(accountRequests.verifyOwnPhone);
  const remove = useRequest(accountRequests.removeOwnPhone);
  const [sent, setSent] = useState<OwnPhoneInput>();
  const [isRemoving, setIsRemoving] = useState(false);
  const phoneForm = useAppForm({
    schema: ownPhoneInput,
    defaultValues: {phone: '', password: ''},
    keep: false,
    onSubmit: async values => {
      await requestCode({...values, language});
      setSent(values);
    },
  });
  const codeForm = useAppForm({
    schema: codeAnswerInput.pick({code: true}),
    defaultValues: {code: ''},
    keep: false,
    onSubmit: async ({code}) => {
      await verify({phone: sent?.phone ?? '', code});
      toaster.success(t('ownPhone.verified'));
    },
    onSuccess: onClose,
  });

  if (isRemoving) {
    return (
      <ConfirmPasswordSheet
        title={t('ownPhone.remove')}
        onSubmit={({password}) => remove({password}).then(onClose)}
        onClose={onClose}
      />
    );
  }
  if (sent) {
    return (
      <FormSheet
        title={t('code.title')}
        subtitle={formatPhone(sent.phone)}
        form={codeForm}
        submitLabel={t('common:actions.confirm')}
        onClose={onClose}>
        <FormCodeField form={codeForm} name="code" label={t('fields.code')} />
        <ResendLink onResend={() => requestCode({...sent, language})} />
      </FormSheet>
    );
  }
  return (
    <FormSheet
      title={t('ownPhone.title')}
      subtitle={t('ownPhone.text')}
      form={phoneForm}
      submitLabel={t('phone.send')}
      onClose={onClose}>
      <FormTextField
        form={phoneForm}
        name="phone"
        kind="phone"
        label={t('fields.phone')}
        autoComplete="tel"
        autoFocus
      />
      <FormTextField
        form={phoneForm}
        name="password"
        kind="password"
        label={t('fields.password')}
      />
      {hasPhone && (
        <Button variant="link" label={t('ownPhone.remove')} onPress={() => setIsRemoving(true)} />
      )}
    </FormSheet>
  );
};
