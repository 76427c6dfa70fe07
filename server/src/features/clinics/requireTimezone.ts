import {Refusal} from '../../shared/refusals/Refusal';

/** Not in the contract, since phones lack some time zone names. */
export const requireTimezone = (timeZone: string) => {
  try {
    Intl.DateTimeFormat('en', {timeZone});
  } catch {
    throw new Refusal(400, 'timezone_invalid', {field: 'timezone'});
  }
};
