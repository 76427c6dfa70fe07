import {useTranslation} from 'react-i18next';
import {useWatch} from 'react-hook-form';

import {TEAM} from '../../../contract/schemas/accounts';
import {inviteInput} from '../../../contract/schemas/members';
import {membersApi} from '../../features/api/members/membersApi';
import {useRequest} from '../../features/cache/useRequest';
import {useRequestForm} from '../../features/forms/useRequestForm';
import {useMember} from '../../features/session/useSession';
import {useToaster} from '../../features/toasts/useToaster';
import {FormChipsField} from '../../shared/ui/fields/FormChipsField';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {FormSheet} from '../../shared/ui/modals/FormSheet';
import {TickBox} from '../../shared/ui/TickBox';

type InviteSheetProps = {
  /** Invites this patient to their record, and not a colleague. */
  patientId?: string;
  onClose: () => void;
};

export const InviteSheet = ({patientId, onClose}: InviteSheetProps) => {
  const {t} = useTranslation(['admin', 'accounts', 'common']);
  const toaster = useToaster();
  const isCentre = useMember()?.role === 'centre';
  const send = useRequest(membersApi.endpoints.sendInvite);
  const colleagueRole = isCentre ? 'centre' : 'doctor';
  const form = useRequestForm(
    inviteInput,
    {email: '', role: patientId ? 'patient' : colleagueRole, isAdmin: false, patientId},
    async values => {
      await send(values);
      toaster.success(t('invites.sent', {email: values.email}));
      onClose();
    },
  );
  const isAdmin = useWatch({control: form.control, name: 'isAdmin'});
  return (
    <FormSheet
      title={t('invites.title')}
      subtitle={t('invites.text')}
      form={form}
      submitLabel={t('invites.send')}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="email"
        kind="email"
        label={t('accounts:fields.email')}
        autoFocus
        onSubmitEditing={form.submit}
      />
      {!patientId && !isCentre && (
        <FormChipsField
          control={form.control}
          name="role"
          label={t('invites.role')}
          options={TEAM.map(value => ({value, label: t(`common:roles.${value}`)}))}
        />
      )}
      {!patientId && (
        <TickBox
          label={t('members.admin')}
          detail={t(isCentre ? 'members.centreAdminDetail' : 'members.adminDetail')}
          isChecked={Boolean(isAdmin)}
          onChange={value => form.setValue('isAdmin', value)}
        />
      )}
    </FormSheet>
  );
};
