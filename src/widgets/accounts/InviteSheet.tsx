import {TEAM} from '../../../contract/schemas/accounts';
import {inviteInput} from '../../../contract/schemas/members';
import {memberRequests} from '../../features/api/members/memberRequests';
import {useRequest} from '../../features/cache/useRequest';
import {useMember} from '../../features/session/useSession';
import {useToaster} from '../../features/toasts/useToaster';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormCheckbox} from '../forms/FormCheckbox';
import {FormChipsField} from '../forms/FormChipsField';
import {FormSheet} from '../forms/FormSheet';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';

type InviteSheetProps = {
  /** Invites this patient to their record, and not a colleague. */
  patientId?: string;
  onClose: () => void;
};

export const InviteSheet = ({patientId, onClose}: InviteSheetProps) => {
  const {t} = useTranslation(['admin', 'accounts', 'common']);
  const toaster = useToaster();
  const isCentre = useMember()?.role === 'centre';
  const send = useRequest(memberRequests.sendInvite);
  const colleagueRole = isCentre ? 'centre' : 'doctor';
  const form = useAppForm({
    schema: inviteInput,
    defaultValues: {
      email: '',
      role: patientId ? 'patient' : colleagueRole,
      isAdmin: false,
      patientId,
    },
    keep: {id: ['invite', patientId], title: t('invites.title')},
    onSubmit: async values => {
      await send(values);
      toaster.success(t('invites.sent', {email: values.email}));
    },
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t('invites.title')}
      subtitle={t('invites.text')}
      form={form}
      submitLabel={t('invites.send')}
      onClose={onClose}>
      <FormTextField
        form={form}
        name="email"
        kind="email"
        label={t('accounts:fields.email')}
        autoFocus
      />
      {!patientId && !isCentre && (
        <FormChipsField
          form={form}
          name="role"
          label={t('invites.role')}
          options={TEAM.map(value => ({value, label: t(`common:roles.${value}`)}))}
        />
      )}
      {!patientId && (
        <FormCheckbox
          form={form}
          name="isAdmin"
          label={t('members.admin')}
          detail={t(isCentre ? 'members.centreAdminDetail' : 'members.adminDetail')}
        />
      )}
    </FormSheet>
  );
};
