import {toMainUnit} from './currency';

export const UPI_CURRENCY = 'INR';

type UpiRequest = {upiId: string; name: string; amount: number};

/** What a UPI app scans. It names no patient, since it ends up in bank statements. */
export const toUpiLink = ({upiId, name, amount}: UpiRequest) => {
  const rupees = toMainUnit(amount, UPI_CURRENCY).toFixed(2);
  return `upi://pay?pa=${upiId}&pn=${encodeURIComponent(name)}&am=${rupees}&cu=${UPI_CURRENCY}`;
};
