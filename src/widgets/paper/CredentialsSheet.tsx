import {profileInput} from '../../../contract/schemas/members';
import {useChangeProfile, useProfile} from '../../features/api/accounts/useProfile';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormSheet} from '../forms/FormSheet';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';

export const CredentialsSheet = ({onClose}: {onClose: () => void}) => {
  const {t} = useTranslation(['admin', 'prescribing']);
  const {qualification = '', registrationNumber = ''} = useProfile() ?? {};
  const form = useAppForm({
    schema: profileInput.pick({qualification: true, registrationNumber: true}),
    defaultValues: {qualification, registrationNumber},
    keep: {id: ['credentials'], title: t('checklist.credentials')},
    onSubmit: useChangeProfile(),
    onSuccess: onClose,
  });

  return (
    <FormSheet title={t('prescribing:settings.printed')} form={form} onClose={onClose}>
      <FormTextField
        form={form}
        name="qualification"
        label={t('prescribing:settings.qualification')}
        autoFocus
      />
      <FormTextField
        form={form}
        name="registrationNumber"
        label={t('prescribing:settings.registrationNumber')}
      />
    </FormSheet>
  );
};
