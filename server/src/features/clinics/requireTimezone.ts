import {Refusal} from '../../shared/refusals/Refusal';

/** Checked here and not in the contract, since phones do not know every zone by name. */
export const requireTimezone = (timeZone: string) => {
  try {
    Intl.DateTimeFormat('en', {timeZone});
  } catch {
    throw new Refusal(400, 'timezone_invalid', {field: 'timezone'});
  }
};
