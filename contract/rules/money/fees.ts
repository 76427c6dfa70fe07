import type {BillLine, FeeKind} from '../../schemas/bills';
import type {DoctorFee, Fees, FeesChange} from '../../schemas/fees';
import {daysBetween} from '../calendar';

const NO_FEES: Fees = {doctors: [], prices: [], upiId: null};

/** The key of a bill's line for the doctor's fee. */
export const FEE_KEY = 'fee';

const FEE_NAMES = {first: 'First visit', repeat: 'Repeat visit', review: 'Review'};

/** Replaces the rows that have the same key, in place, and adds the rest. */
export const setByKey = <Row>(rows: Row[], changed: Row[], keyOf: (row: Row) => string) => [
  ...new Map([...rows, ...changed].map(row => [keyOf(row), row])).values(),
];

export const priceKey = (name: string) => name.trim().toLowerCase();

export const applyFeesChange = (before: Fees | null | undefined, change: FeesChange): Fees => {
  const fees = before ?? NO_FEES;
  const {doctors = [], prices = [], removePrices = [], upiId = fees.upiId} = change;
  const removed = removePrices.map(priceKey);
  return {
    doctors: setByKey(fees.doctors, doctors, fee => fee.doctorId).filter(
      fee => fee.first > 0 || fee.repeat > 0,
    ),
    prices: setByKey(
      fees.prices.filter(({name}) => !removed.includes(priceKey(name))),
      prices,
      ({name}) => priceKey(name),
    ),
    upiId,
  };
};

export const feeOfDoctor = (fees: Fees | null | undefined, doctorId: string) =>
  fees?.doctors.find(fee => fee.doctorId === doctorId);

type DoctorsDay = {doctorId: string; date: string};

/** This doctor's last finished visit before the day that was not a free review, as the server finds it. */
export const findLastCharged = (
  {doctorId, date}: DoctorsDay,
  finished: readonly DoctorsDay[],
  bills: readonly (DoctorsDay & {lines: BillLine[]; isCancelled: boolean})[],
) => {
  const freeDates = bills
    .filter(bill => bill.doctorId === doctorId && !bill.isCancelled)
    .filter(({lines}) => lines.some(({kind, amount}) => kind === 'review' && amount === 0))
    .map(bill => bill.date);
  const dates = finished.filter(visit => visit.doctorId === doctorId).map(visit => visit.date);
  return (
    dates
      .filter(each => each < date && !freeDates.includes(each))
      .sort()
      .at(-1) ?? null
  );
};

/** `lastSeenOn` is the patient's last visit that was not itself a free review. */
export const chooseFee = (fee: DoctorFee, date: string, lastSeenOn: string | null) => {
  if (!lastSeenOn) {
    return {kind: 'first', amount: fee.first} as const;
  }
  return fee.freeReviewDays > 0 && daysBetween(lastSeenOn, date) <= fee.freeReviewDays
    ? ({kind: 'review', amount: 0} as const)
    : ({kind: 'repeat', amount: fee.repeat} as const);
};

export const toFeeLine = ({kind, amount}: {kind: FeeKind; amount: number}): BillLine => ({
  key: FEE_KEY,
  kind,
  name: FEE_NAMES[kind],
  amount,
});

export const isFeeKind = (kind: BillLine['kind']): kind is FeeKind => kind in FEE_NAMES;
