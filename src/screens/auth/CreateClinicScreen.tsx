import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Hospital from 'lucide-react-native/icons/hospital';
import Mail from 'lucide-react-native/icons/mail';

import {TEAM} from '../../../contract/schemas/accounts';
import {newClinicInput} from '../../../contract/schemas/clinicSettings';
import {signInRequests} from '../../features/api/accounts/signInRequests';
import {useRequest} from '../../features/cache/useRequest';
import {RegionRow} from '../../widgets/admin/RegionRow';
import {readDeviceRegion} from '../../widgets/admin/regions';
import {FormChipsField} from '../../widgets/forms/FormChipsField';
import {FormTextField} from '../../widgets/forms/FormTextField';
import {useAppForm} from '../../widgets/forms/useAppForm';
import {MailSentStep} from '../../widgets/signIn/MailSentStep';
import {SignInFrame} from '../../widgets/signIn/SignInFrame';

export const CreateClinicScreen = () => {
  const {t} = useTranslation(['accounts', 'admin', 'common']);
  const create = useRequest(signInRequests.createClinic);

  const [sentTo, setSentTo] = useState<string>();
  const form = useAppForm({
    schema: newClinicInput,
    defaultValues: {name: '', ownerEmail: '', ownerRole: 'doctor', ...readDeviceRegion()},
    onSubmit: async values => {
      await create(values);
      setSentTo(values.ownerEmail);
    },
  });

  if (sentTo) {
    return (
      <MailSentStep
        text={t('newClinic.sent', {email: sentTo})}
        onCorrect={() => setSentTo(undefined)}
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
