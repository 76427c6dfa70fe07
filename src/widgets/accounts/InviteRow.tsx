import {useState} from 'react';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';

import type {Invite} from '../../../contract/schemas/members';
import {memberRequests} from '../../features/api/members/memberRequests';
import {useRequest} from '../../features/cache/useRequest';
import {useFormats} from '../../features/localisation/useFormats';
import {useToaster} from '../../features/toasts/useToaster';
import {OptionSheet} from '../../shared/ui/modals/OptionSheet';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {useTranslation} from '../../shared/ui/useTranslation';

export const InviteRow = ({invite: {id, email, role, isExpired, expiresAt}}: {invite: Invite}) => {
  const {t} = useTranslation(['admin', 'common']);
  const formats = useFormats();
  const toaster = useToaster();
  const [isOpen, setIsOpen] = useState(false);
  const actions = {
    resend: useRequest(memberRequests.resendInvite),
    revoke: useRequest(memberRequests.revokeInvite),
  };
  const state = t(isExpired ? 'invites.expired' : 'invites.until', {
    date: formats.shortDate(expiresAt),
  });
  return (
    <>
      <ListRow
        hasChevron
        icon={Mail}
        iconTone={isExpired ? 'warning' : 'neutral'}
        title={email}
        subtitle={`${t(`common:roles.${role}`)} · ${state}`}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<keyof typeof actions>
        isOpen={isOpen}
        title={email}
        options={[
          {value: 'resend', label: t('invites.resend'), icon: Send},
          {value: 'revoke', label: t('invites.revoke'), icon: MailX, isDanger: true},
        ]}
        onSelect={action =>
          actions[action]({id}).then(
            () =>
              toaster.success(t(action === 'resend' ? 'invites.sent' : 'invites.revoked', {email})),
            toaster.problem,
          )
        }
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};
