import {isSupportedCountry, parsePhoneNumberFromString} from 'libphonenumber-js/min';

/** The number as it is stored, or null when the text cannot be a whole phone number. */
export const toE164 = (text: string, country = '') => {
  const phone = parsePhoneNumberFromString(text, isSupportedCountry(country) ? country : undefined);
  return phone?.isPossible() ? String(phone.number) : null;
};
