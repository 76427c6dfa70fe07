import {
  isSupportedCountry,
  isValidPhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';

import {toAsciiDigits} from './toAsciiDigits';

/** The number as it is stored, or null when the text cannot be a whole phone number. */
export const toE164 = (text: string, country = '') => {
  const phone = parsePhoneNumberFromString(
    toAsciiDigits(text),
    isSupportedCountry(country) ? country : undefined,
  );
  return phone?.isPossible() ? String(phone.number) : null;
};

/** Whether numbers that begin like this one have more or fewer digits. An unknown range passes. */
export const hasWrongLength = (e164: string) =>
  !isValidPhoneNumber(e164) &&
  [-3, -2, -1, 1, 2, 3].some(change =>
    isValidPhoneNumber(`${e164}000`.slice(0, e164.length + change)),
  );
