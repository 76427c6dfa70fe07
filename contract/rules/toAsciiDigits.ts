// In the nine Indian scripts a zero's code ends in 6; in Urdu, Arabic and full width, in 0.
const INDIAN_DIGIT = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
const OTHER_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

export const toAsciiDigits = (text: string) =>
  text
    .replace(INDIAN_DIGIT, digit => String((digit.charCodeAt(0) % 16) - 6))
    .replace(OTHER_DIGIT, digit => String(digit.charCodeAt(0) % 16));
