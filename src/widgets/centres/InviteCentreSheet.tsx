import {useState} from 'react';
import {v4 as newId} from 'uuid';

import {CENTRE_TYPES, inviteCentreInput} from '../../../contract/schemas/centres';
import {centreRequests} from '../../features/api/centres/centreRequests';
import {useRequest} from '../../features/cache/useRequest';
import {useToaster} from '../../features/toasts/useToaster';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormChipsField} from '../forms/FormChipsField';
import {FormSheet} from '../forms/FormSheet';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';

export const InviteCentreSheet = ({onClose}: {onClose: () => void}) => {
  const {t} = useTranslation('centres');
  const toaster = useToaster();
  const [id] = useState(() => newId());
  const invite = useRequest(centreRequests.invite);
  const form = useAppForm({
    schema: inviteCentreInput,
    defaultValues: {name: '', type: undefined, email: ''},
    keep: {id: ['inviteCentre'], title: t('partners.invite')},
    onSubmit: async input => {
      await invite({...input, id});
      toaster.success(t('partners.invited', {email: input.email}));
    },
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t('partners.invite')}
      form={form}
      submitLabel={t('partners.sendInvite')}
      cancelLabel={null}
      onClose={onClose}>
      <FormTextField form={form} name="name" label={t('partners.name')} autoCapitalize="words" />
      <FormChipsField
        isCompact
        form={form}
        name="type"
        label={t('partners.type')}
        options={CENTRE_TYPES.map(value => ({value, label: t(`types.${value}`)}))}
      />
      <FormTextField
        form={form}
        name="email"
        kind="email"
        label={t('partners.email')}
        hint={t('partners.emailHint')}
      />
    </FormSheet>
  );
};
