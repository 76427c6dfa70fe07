import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Hospital from 'lucide-react-native/icons/hospital';
import Mail from 'lucide-react-native/icons/mail';

import {TEAM} from '../../../contract/schemas/accounts';
import {newClinicInput} from '../../../contract/schemas/clinicSettings';
import {signInApi} from '../../features/api/accounts/signInApi';
import {useRequest} from '../../features/cache/useRequest';
import {useRequestForm} from '../../features/forms/useRequestForm';
import {FormChipsField} from '../../shared/ui/fields/FormChipsField';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {RegionRow} from '../../widgets/admin/RegionRow';
import {readDeviceRegion} from '../../widgets/admin/regions';
import {MailSentStep} from '../../widgets/signIn/MailSentStep';
import {SignInFrame} from '../../widgets/signIn/SignInFrame';

export const CreateClinicScreen = () => {
  const {t} = useTranslation(['accounts', 'admin', 'common']);
  const create = useRequest(signInApi.endpoints.createClinic);
  const [region, setRegion] = useState(readDeviceRegion);
  const [sentTo, setSentTo] = useState<string>();
  const form = useRequestForm(
    newClinicInput.omit({country: true, timezone: true}),
    {name: '', ownerEmail: '', ownerRole: 'doctor'},
    async values => {
      await create({...values, ...region});
      setSentTo(values.ownerEmail);
    },
  );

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
        control={form.control}
        name="name"
        kind="name"
        icon={Hospital}
        label={t('admin:profile.name')}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <FormTextField
        control={form.control}
        name="ownerEmail"
        kind="email"
        icon={Mail}
        label={t('newClinic.email')}
        autoComplete="email"
        onSubmitEditing={form.submit}
      />
      <FormChipsField
        control={form.control}
        name="ownerRole"
        label={t('newClinic.role')}
        options={TEAM.map(value => ({value, label: t(`common:roles.${value}`)}))}
      />
      <RegionRow region={region} onChange={setRegion} />
    </SignInFrame>
  );
};
