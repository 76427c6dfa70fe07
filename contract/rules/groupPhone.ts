import {parsePhoneNumberFromString} from 'libphonenumber-js/min';

/** A stored number in the groups in which its country writes it. */
export const groupPhone = (number: string) =>
  parsePhoneNumberFromString(number)?.formatInternational() ?? number;
