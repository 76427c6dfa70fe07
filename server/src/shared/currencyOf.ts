import countryToCurrency from 'country-to-currency';

// Ascension and Tristan da Cunha have dialling codes, but no entry of their own in ISO 3166.
const CURRENCIES: Record<string, string> = {AC: 'SHP', TA: 'GBP', ...countryToCurrency};

/** `XXX` is ISO 4217's code for no currency. */
export const currencyOf = ({country}: {country: string}) => CURRENCIES[country] ?? 'XXX';
