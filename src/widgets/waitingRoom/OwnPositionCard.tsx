import {useTranslation} from 'react-i18next';

import type {TokenPage} from '../../../contract/schemas/waitingRoom';
import type {WaitEntry} from '../../../contract/schemas/queue';
import {leaveQueue} from '../../features/api/waitingRoom/ownEntryWrites';
import {useSend} from '../../features/outbox/useSend';
import {useConfirmedAction} from '../../features/toasts/useConfirmedAction';
import {Button} from '../../shared/ui/Button';
import {Notice} from '../../shared/ui/Notice';
import {PositionCard} from './PositionCard';

export const OwnPositionCard = ({page}: {page: TokenPage & WaitEntry}) => {
  const {t} = useTranslation('wait');
  const send = useSend();
  const confirmAndRun = useConfirmedAction();

  const handleLeave = () =>
    confirmAndRun({
      title: t('leave.title', {token: page.token}),
      text: t('leave.text'),
      confirmLabel: t('leave.action'),
      cancelLabel: t('leave.stay'),
      isDanger: true,
      action: () => send(leaveQueue({id: page.id})),
    });

  return (
    <PositionCard page={page}>
      {!page.arrivedAt && <Notice text={t('tellDesk')} />}
      <Button variant="grey" label={t('leave.action')} onPress={handleLeave} />
    </PositionCard>
  );
};
