import {useState} from 'react';
import {millisecondsInDay} from 'date-fns/constants';
import Hospital from 'lucide-react-native/icons/hospital';
import Mail from 'lucide-react-native/icons/mail';
import {v4 as newId} from 'uuid';

import {TEAM} from '../../../contract/schemas/accounts';
import {newClinicInput, type NewClinicInput} from '../../../contract/schemas/clinicSettings';
import {signInRequests} from '../../features/api/accounts/signInRequests';
import {useRequest} from '../../features/cache/useRequest';
import {useTranslation} from '../../shared/ui/useTranslation';
import {RegionRow} from '../../widgets/admin/RegionRow';
import {readDeviceRegion} from '../../widgets/admin/regions';
import {FormChipsField} from '../../widgets/forms/FormChipsField';
import {FormTextField} from '../../widgets/forms/FormTextField';
import {useAppForm} from '../../widgets/forms/useAppForm';
import {MailSentStep} from '../../widgets/signIn/MailSentStep';
import {SignInFrame} from '../../widgets/signIn/SignInFrame';
import {useKeptStep} from '../../widgets/signIn/useKeptStep';

export const CreateClinicScreen = () => {
  const {t} = useTranslation(['accounts', 'admin', 'common']);
  const create = useRequest(signInRequests.createClinic);

  const [signUpKey] = useState(() => newId());
  const [sent, setSent] = useKeptStep<NewClinicInput>('newClinic', millisecondsInDay);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const form = useAppForm({
    schema: newClinicInput,
    defaultValues: {
      name: '',
      ownerEmail: '',
      ownerRole: 'doctor',
      signUpKey,
      ...readDeviceRegion(),
    },
    keep: false,
    onSubmit: async values => {
      await create(values).catch(error => {
        if (error.code === 'clinic_taken') {
          form.setValue('signUpKey', newId());
        }
        throw error;
      });
      setSent(values);
      setIsCorrecting(false);
    },
  });

  if (sent && !isCorrecting) {
    return (
      <MailSentStep
        text={t('newClinic.sent', {email: sent.ownerEmail})}
        onCorrect={() => {
          form.reset(sent);
          setIsCorrecting(true);
        }}
      />
    );
  }
  return (
    <SignInFrame
      title={t('newClinic.title')}
      text={t('newClinic.text')}
      form={form}
      submitLabel={t('newClinic.create')}>
      <FormTextField
        form={form}
        name="name"
        kind="name"
        icon={Hospital}
        label={t('admin:profile.name')}
        autoFocus
      />
      <FormTextField
        form={form}
        name="ownerEmail"
        kind="email"
        icon={Mail}
        label={t('newClinic.email')}
        autoComplete="email"
      />
      <FormChipsField
        form={form}
        name="ownerRole"
        label={t('newClinic.role')}
        options={TEAM.map(value => ({value, label: t(`common:roles.${value}`)}))}
      />
      <RegionRow
        region={{country: form.watch('country'), timezone: form.watch('timezone')}}
        onChange={({country, timezone}) => {
          form.setValue('country', country);
          form.setValue('timezone', timezone);
        }}
      />
    </SignInFrame>
  );
};
