// ISO 4217's minor units. `Intl` has other figures for some currencies, and changes them between
// versions, which would change the meaning of stored amounts.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export const decimalsOf = (currency: string) =>
  NO_DECIMALS.includes(currency) ? 0 : THREE_DECIMALS.includes(currency) ? 3 : 2;

/** 30050 paise are 300.5 rupees. For showing, never for sums. */
export const toMainUnit = (amount: number, currency: string) => amount / 10 ** decimalsOf(currency);

const shownDecimals = (amount: number, currency: string) =>
  Number.isInteger(toMainUnit(amount, currency)) ? 0 : decimalsOf(currency);

/** As it would be typed: `300` or `300.50`. */
export const toAmountText = (amount: number, currency: string) =>
  toMainUnit(amount, currency).toFixed(shownDecimals(amount, currency));

// A formatter is slow to make, and every row of a list needs one.
const formatters = new Map<string, Intl.NumberFormat>();

/** `₹1,20,000` or `₹300.50`, the same in every language. */
export const formatMoney = (amount: number, currency: string) => {
  const decimals = shownDecimals(amount, currency);
  const formatter =
    formatters.get(currency + decimals) ??
    new Intl.NumberFormat(currency === 'INR' ? 'en-IN' : 'en', {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  formatters.set(currency + decimals, formatter);
  return (amount < 0 ? '−' : '') + formatter.format(toMainUnit(Math.abs(amount), currency));
};

export const sumAmounts = (rows: readonly {amount: number}[]) =>
  rows.reduce((sum, {amount}) => sum + amount, 0);
