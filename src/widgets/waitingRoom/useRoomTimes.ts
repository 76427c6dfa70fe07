import type {DoctorQueue, WaitingRoom} from '../../../contract/schemas/waitingRoom';
import {createTimeFormats} from '../../features/localisation/createTimeFormats';
import {useTranslation} from '../../shared/ui/useTranslation';

export type RoomTiming = Pick<WaitingRoom, 'avgConsultMin' | 'utcOffsetMin' | 'clockChange'>;

/** Words times as the clinic's clock will show them. */
export const useRoomTimes = (room: RoomTiming, now: Date) => {
  const {t} = useTranslation('wait');
  const formats = createTimeFormats(useTranslation().t);
  const {clockChange} = room;

  const time = (instant: number) =>
    formats.time(
      instant,
      (clockChange && instant >= Date.parse(clockChange.at) ? clockChange : room).utcOffsetMin,
    );

  const absence = ({availableAt, awayUntil, isOnLeave}: DoctorQueue) => {
    if (isOnLeave) {
      return t('onLeave');
    }
    return availableAt && Date.parse(availableAt) > now.getTime()
      ? t(availableAt === awayUntil ? 'awayUntil' : 'startsAt', {
          time: time(Date.parse(availableAt)),
        })
      : undefined;
  };

  return {time, minutes: formats.minutes, absence};
};
