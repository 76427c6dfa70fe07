import {useState} from 'react';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';

import {CENTRE_TYPES, inviteCentreInput} from '../../../contract/schemas/centres';
import {useInviteCentreMutation} from '../../features/api/centres/centresApi';
import {useToaster} from '../../features/toasts/useToaster';
import {Button} from '../../shared/ui/Button';
import {FormChipsField} from '../../shared/ui/fields/FormChipsField';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {ProblemNotice} from '../../shared/ui/ProblemNotice';

export const InviteCentreSheet = ({onClose}: {onClose: () => void}) => {
  const {t} = useTranslation('centres');
  const toaster = useToaster();
  const [id] = useState(() => newId());
  const [invite, {error}] = useInviteCentreMutation();
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(inviteCentreInput),
    defaultValues: {name: '', email: ''},
  });

  const handleInvite = handleSubmit(async input => {
    if ((await invite({...input, id})).data) {
      toaster.success(t('partners.invited', {email: input.email}));
      onClose();
    }
  });

  return (
    <Sheet
      title={t('partners.invite')}
      isDirty={formState.dirtyFields.name || formState.dirtyFields.email}
      onClose={onClose}
      footer={<Button label={t('partners.sendInvite')} onPress={handleInvite} />}>
      <FormTextField
        control={control}
        name="name"
        label={t('partners.name')}
        autoCapitalize="words"
      />
      <FormChipsField
        isCompact
        control={control}
        name="type"
        label={t('partners.type')}
        options={CENTRE_TYPES.map(value => ({value, label: t(`types.${value}`)}))}
      />
      <FormTextField
        control={control}
        name="email"
        kind="email"
        label={t('partners.email')}
        hint={t('partners.emailHint')}
      />
      <ProblemNotice problem={error} />
    </Sheet>
  );
};
