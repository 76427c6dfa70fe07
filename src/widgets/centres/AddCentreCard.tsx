import {useState} from 'react';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailPlus from 'lucide-react-native/icons/mail-plus';

import type {LinkCode} from '../../../contract/schemas/centres';
import {centreRequests} from '../../features/api/centres/centreRequests';
import {useRequest} from '../../features/cache/useRequest';
import {useFormats} from '../../features/localisation/useFormats';
import {useToaster} from '../../features/toasts/useToaster';
import {Card} from '../../shared/ui/Card';
import {CodeDialog} from '../../shared/ui/modals/CodeDialog';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useKeptSheet} from '../forms/useReopen';
import {InviteCentreSheet} from './InviteCentreSheet';

export const AddCentreCard = () => {
  const {t} = useTranslation('centres');
  const {date} = useFormats();
  const toaster = useToaster();
  const [isInviting, setIsInviting] = useKeptSheet(['inviteCentre']);
  const [made, setMade] = useState<LinkCode>();
  const makeCode = useRequest(centreRequests.makeLinkCode);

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
          onPress={() => makeCode().then(setMade, toaster.problem)}
        />
      </Card>
      {isInviting && <InviteCentreSheet onClose={() => setIsInviting(false)} />}
      {made && (
        <CodeDialog
          title={t('partners.code')}
          text={t('partners.codeHelp', {date: date(made.expiresAt)})}
          code={made.code}
          onClose={() => setMade(undefined)}
        />
      )}
    </>
  );
};
