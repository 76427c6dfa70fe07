import type {FamilyToken} from '../../../contract/schemas/waitingRoom';
import {leaveQueue} from '../../features/api/waitingRoom/ownEntryWrites';
import {useNow} from '../../features/clock/useClock';
import {useSend} from '../../features/outbox/useSend';
import {useConfirmedAction} from '../../features/toasts/useConfirmedAction';
import {Button} from '../../shared/ui/Button';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';
import {PositionCard} from './PositionCard';
import type {RoomTiming} from './useRoomTimes';

type OwnPositionCardProps = {
  room: RoomTiming;
  entry: FamilyToken;
  /** Only the open record's own token can be given up. */
  mayLeave: boolean;
};

export const OwnPositionCard = ({room, entry, mayLeave}: OwnPositionCardProps) => {
  const {t} = useTranslation('wait');
  const now = useNow();
  const send = useSend();
  const confirmAndRun = useConfirmedAction();

  const handleLeave = () =>
    confirmAndRun({
      title: t('leave.title', {token: entry.token}),
      text: t('leave.text'),
      confirmLabel: t('leave.action'),
      cancelLabel: t('leave.stay'),
      isDanger: true,
      action: () => send(leaveQueue({id: entry.id})),
    });

  return (
    <PositionCard room={room} entry={entry} now={now}>
      {!entry.arrivedAt && <Notice text={t('tellDesk')} />}
      {mayLeave && <Button variant="grey" label={t('leave.action')} onPress={handleLeave} />}
    </PositionCard>
  );
};
