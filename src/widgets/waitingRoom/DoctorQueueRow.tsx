import {positionBehind} from '../../../contract/rules/queue/positions';
import type {DoctorQueue, WaitingRoom} from '../../../contract/schemas/waitingRoom';
import {joinQueue} from '../../features/api/waitingRoom/ownEntryWrites';
import {useNow, useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {useSend} from '../../features/outbox/useSend';
import {useAppSelector} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {Button} from '../../shared/ui/Button';
import {InitialsBadge} from '../../shared/ui/InitialsBadge';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {StatusTag} from '../../shared/ui/StatusTag';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useJoinClosedText} from './useJoinClosedText';
import {useRoomTimes} from './useRoomTimes';

type DoctorQueueRowProps = {
  room: WaitingRoom;
  doctor: DoctorQueue;
  patientId: string;
  ownToken?: number;
};

export const DoctorQueueRow = ({room, doctor, patientId, ownToken}: DoctorQueueRowProps) => {
  const {t} = useTranslation('wait');
  const {minutes} = useFormats();
  const send = useSend();
  const toaster = useToaster();
  const date = useToday();
  const {id: doctorId, displayName: name, waitingCount} = doctor;
  const now = useNow();
  const awayText = useRoomTimes(room, now).absence(doctor);
  const closedText = useJoinClosedText(doctorId, now);
  const {estimatedWaitMin} = positionBehind(waitingCount, doctor.calledAt, {
    avgConsultMin: room.avgConsultMin,
    availableAt: doctor.availableAt,
    now,
  });
  const joining = useAppSelector(joinQueue.selectPending).find(
    ({input}) => input.doctorId === doctorId,
  );
  const token = ownToken ?? joining?.reply?.token;

  const handleJoin = () =>
    send(joinQueue({patientId, doctorId, date, doctorName: name})).catch(toaster.problem);

  return (
    <ListRow
      title={name}
      subtitle={
        waitingCount > 0
          ? t('queueLength', {people: waitingCount, wait: minutes(estimatedWaitMin)})
          : t('nobodyWaiting')
      }
      leading={<InitialsBadge name={name} />}
      trailing={token && <StatusTag tone="accent" label={t('tokenNumber', {token})} />}
      actions={
        room.remoteJoin &&
        !closedText &&
        !token &&
        !joining && (
          <Button
            isCompact
            variant="tint"
            label={t('join')}
            accessibilityLabel={t('joinFor', {name})}
            onPress={handleJoin}
          />
        )
      }>
      {awayText && <StatusTag tone="warning" label={awayText} />}
      {room.remoteJoin && !token && closedText && <StatusTag label={closedText} />}
      {joining && !token && <StatusTag tone="warning" label={t('notInQueueYet')} />}
    </ListRow>
  );
};
