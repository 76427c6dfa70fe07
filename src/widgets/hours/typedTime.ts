import {toTime} from '../../../contract/rules/hours/sittings';
import {toAsciiDigits} from '../../../contract/rules/toAsciiDigits';

/** A time as a field holds it: figures such as `9`, `930` or `17:30`, and the half of the day. */
export type TypedTime = {text: string; isPm: boolean};

export const toTypedTime = (time: string): TypedTime => {
  const hour = Number(time.slice(0, 2)) % 24;
  return {text: `${hour % 12 || 12}${time.slice(2)}`, isPm: hour >= 12};
};

/** `HH:MM`, or nothing if it is no time. An hour of the 24-hour clock overrules `isPm`. */
export const readTypedTime = ({text, isPm}: TypedTime) => {
  const [, hours, minutes = 0] =
    /^(\d{1,2}?)(?:[:.]?([0-5]\d))?$/.exec(toAsciiDigits(text).trim()) ?? [];
  const hour = Number(hours);
  if (!(hour < 24)) {
    return undefined;
  }
  const isOfHalfDay = hour >= 1 && hour <= 12;
  return toTime((isOfHalfDay ? (hour % 12) + (isPm ? 12 : 0) : hour) * 60 + Number(minutes));
};
