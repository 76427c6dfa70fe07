import {weakMapMemoize} from '@reduxjs/toolkit';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {enIN} from 'date-fns/locale/en-IN';
import {hi} from 'date-fns/locale/hi';
import type {TFunction} from 'i18next';

import {dateAt, daysBetween} from '../../../contract/rules/calendar';
import {type Age, ageOn} from '../../../contract/rules/patients/age';
import type {Language} from '../../../contract/schemas/languages';
import type {Patient} from '../../../contract/schemas/patients';
import {createTimeFormats} from './createTimeFormats';

const LOCALES = {en: enIN, hi};
const NEAR_DAYS = ['day.yesterday', 'day.today', 'day.tomorrow'] as const;
const KIB = 1024;

// Noon exists on every day in every zone, so the date reads back as it was written.
const readDate = (date: string) => parseISO(`${date}T12:00`);

/** The calendar date of an instant. A plain date is returned as it is. */
export const calendarDate = (when: string | number, utcOffsetMin?: number) =>
  typeof when === 'string' && when.length === 10 ? when : dateAt(when, utcOffsetMin);

export const createFormats = (t: TFunction, language: Language) => {
  const inPattern = (pattern: string) => (when: string | number, utcOffsetMin?: number) =>
    format(readDate(calendarDate(when, utcOffsetMin)), pattern, {locale: LOCALES[language]});

  const date = inPattern('d MMM yyyy');
  const {time, timeOfDay, minutes} = createTimeFormats(t);

  // Row after row asks for these, and a translation is slow to look up.
  const duration = weakMapMemoize((count: number, unit: Age['unit']) =>
    t(`units.${unit}`, {count}),
  );
  const sex = weakMapMemoize((code: Patient['sex']) => t(`sex.${code}`));

  const statedAge = ({unit, count, isEstimate}: Age & {isEstimate: boolean}) => {
    const amount = duration(count, unit);
    return isEstimate ? t('units.about', {amount}) : amount;
  };

  return {
    date,
    shortDate: inPattern('d MMM'),
    weekdayDate: inPattern('EEE, d MMM yyyy'),
    month: inPattern('LLLL yyyy'),
    weekday: inPattern('EEEE'),
    shortWeekday: inPattern('EEE'),
    time,
    timeOfDay,
    slot: (slot: {date: string; time?: string | null}) =>
      [inPattern('EEE, d MMM')(slot.date), slot.time && timeOfDay(slot.time)]
        .filter(Boolean)
        .join(', '),
    dateTime: (instant: string | number, utcOffsetMin?: number) =>
      `${date(instant, utcOffsetMin)}, ${time(instant, utcOffsetMin)}`,
    /** Today, Yesterday, Tomorrow, or else the date. */
    day: (day: string, today: string) => {
      const key = NEAR_DAYS[daysBetween(today, day) + 1];
      return key ? t(key) : date(day);
    },
    duration,
    sex,
    statedAge,
    age: (dob: string, today: string, isEstimate = false) =>
      statedAge({...ageOn(dob, today), isEstimate}),
    minutes,
    number: (value: number) => value.toLocaleString(language),
    fileSize: (bytes: number) =>
      bytes < KIB * KIB ? `${Math.ceil(bytes / KIB)} kB` : `${(bytes / KIB / KIB).toFixed(1)} MB`,
  };
};
