import {useTranslation} from 'react-i18next';

import type {TokenPage} from '../../../contract/schemas/lobby';
import type {WaitEntry} from '../../../contract/schemas/queue';
import {leaveQueue} from '../../features/api/waitingRoom/ownEntryWrites';
import {useSend} from '../../features/outbox/useSend';
import {useToaster} from '../../features/toasts/useToaster';
import {Button} from '../../shared/ui/Button';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {Notice} from '../../shared/ui/Notice';
import {PositionCard} from './PositionCard';

export const OwnPositionCard = ({page}: {page: TokenPage & WaitEntry}) => {
  const {t} = useTranslation('wait');
  const send = useSend();
  const confirm = useConfirm();
  const toaster = useToaster();

  const handleLeave = async () => {
    const question = {title: t('leave.title', {token: page.token}), text: t('leave.text')};
    if (
      await confirm({
        ...question,
        confirmLabel: t('leave.action'),
        cancelLabel: t('leave.stay'),
        isDanger: true,
      })
    ) {
      await send(leaveQueue({id: page.id})).catch(toaster.problem);
    }
  };

  return (
    <PositionCard page={page}>
      {!page.arrivedAt && <Notice text={t('tellDesk')} />}
      <Button variant="grey" label={t('leave.action')} onPress={handleLeave} />
    </PositionCard>
  );
};
