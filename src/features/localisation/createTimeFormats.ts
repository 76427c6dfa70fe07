import {lightFormat} from 'date-fns/lightFormat';
import type {TFunction} from 'i18next';

import {clockAt} from '../../../contract/rules/calendar';

/** For `HH:MM`. */
const timeOfDay = (clock: string) => {
  const [hours, minutes] = clock.split(':').map(Number);
  return lightFormat(new Date(2000, 0, 1, hours, minutes), 'h:mm\u00a0aaa');
};

/** Apart from the other formats, whose calendars a token link would have to download. */
export const createTimeFormats = (t: TFunction) => ({
  timeOfDay,
  time: (instant: string | number, utcOffsetMin?: number) =>
    timeOfDay(clockAt(instant, utcOffsetMin).slice(11, 16)),
  minutes: (total: number) => {
    const hours = Math.floor(Math.round(total) / 60);
    const minutes = Math.round(total) % 60;
    if (hours === 0) {
      return t('units.minutes', {minutes});
    }
    return minutes === 0 ? t('units.hours', {hours}) : t('units.hoursAndMinutes', {hours, minutes});
  },
});
