import {useState} from 'react';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import {useTranslation} from 'react-i18next';

import {useMakeLinkCodeMutation} from '../../features/api/centres/centresApi';
import {useFormats} from '../../features/localisation/useFormats';
import {useToaster} from '../../features/toasts/useToaster';
import {Card} from '../../shared/ui/Card';
import {Dialog} from '../../shared/ui/modals/Dialog';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {Text} from '../../shared/ui/Text';
import {InviteCentreSheet} from './InviteCentreSheet';

export const AddCentreCard = () => {
  const {t} = useTranslation(['centres', 'common']);
  const {date} = useFormats();
  const toaster = useToaster();
  const [isInviting, setIsInviting] = useState(false);
  const [makeCode, {data: made, reset}] = useMakeLinkCodeMutation();

  return (
    <>
      <Card variant="rows">
        <SettingsRow
          icon={MailPlus}
          label={t('partners.invite')}
          detail={t('partners.inviteDetail')}
          onPress={() => setIsInviting(true)}
        />
        <SettingsRow
          icon={KeyRound}
          label={t('partners.link')}
          detail={t('partners.linkDetail')}
          onPress={() => makeCode().unwrap().catch(toaster.problem)}
        />
      </Card>
      {isInviting && <InviteCentreSheet onClose={() => setIsInviting(false)} />}
      {made && (
        <Dialog
          title={t('partners.code')}
          text={t('partners.codeHelp', {date: date(made.expiresAt)})}
          confirmLabel={t('common:actions.done')}
          cancelLabel={null}
          onConfirm={reset}
          onClose={reset}>
          <Text selectable isCentred variant="display" tone="accent">
            {made.code}
          </Text>
        </Dialog>
      )}
    </>
  );
};
