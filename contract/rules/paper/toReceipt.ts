import type {Bill, Payment} from '../../schemas/bills';
import type {Language} from '../../schemas/languages';
import type {Patient} from '../../schemas/patients';
import {formatMoney, sumAmounts} from '../money/currency';
import {isFeeKind} from '../money/fees';
import type {PageContent} from './pageContent';
import {describeDate, describePatient, inBothLanguages} from './pageWords';

const WORDS = {
  bill: {en: 'Bill', hi: 'बिल'},
  receipt: {en: 'Receipt', hi: 'रसीद'},
  refund: {en: 'Refund', hi: 'वापसी'},
  first: {en: 'Consultation, first visit', hi: 'परामर्श, पहली विज़िट'},
  repeat: {en: 'Consultation, repeat visit', hi: 'परामर्श, दोबारा विज़िट'},
  review: {en: 'Review', hi: 'रिव्यू'},
  discount: {en: 'Discount', hi: 'छूट'},
  waived: {en: 'Waived', hi: 'माफ़'},
  cancelled: {en: 'Cancelled', hi: 'रद्द'},
  total: {en: 'Total', hi: 'कुल'},
  paid: {en: 'Paid', hi: 'भुगतान हुआ'},
  due: {en: 'Due', hi: 'बकाया'},
  toGiveBack: {en: 'To give back', hi: 'लौटाना है'},
  cash: {en: 'Cash', hi: 'नकद'},
  upi: {en: 'UPI', hi: 'UPI'},
  card: {en: 'Card', hi: 'कार्ड'},
  unnumbered: {en: 'number to follow', hi: 'नंबर बाद में'},
  takenBy: {en: 'Received by', hi: 'प्राप्तकर्ता'},
} satisfies Record<string, Record<Language, string>>;

type Payer = Pick<Patient, 'name' | 'code' | 'sex' | 'dob' | 'dobIsEstimate' | 'language'>;

/** A bill with each of its payments and refunds. Until something is paid, it is titled a bill. */
export const toReceipt = (bill: Bill, patient: Payer, isSlip: boolean): PageContent => {
  const {lines, payments, total, paid, due} = bill;
  const word = (key: keyof typeof WORDS) =>
    inBothLanguages(WORDS[key], patient.language).join(' / ');
  const row = (label: string, amount: number, isTotal = false) => ({
    label,
    amount: formatMoney(amount, bill.currency),
    isTotal,
  });
  const describePayment = ({amount, receiptNumber, date, method}: Payment) =>
    [
      `${word(amount > 0 ? 'receipt' : 'refund')} ${receiptNumber || `(${word('unnumbered')})`}`,
      describeDate(date),
      word(method),
    ].join(' · ');

  const title = payments.length > 0 ? 'receipt' : 'bill';
  const reduction = total - sumAmounts(lines);
  const reason = bill.isCancelled ? 'cancelled' : bill.isWaived ? 'waived' : 'discount';
  const charges = [
    ...lines.map(({kind, name, amount}) => row(isFeeKind(kind) ? word(kind) : name, amount)),
    ...(reduction === 0 ? [] : [row(word(reason), reduction)]),
    row(word('total'), total, true),
  ];
  const settlement = [
    ...payments.map(payment => row(describePayment(payment), payment.amount)),
    ...(payments.length === 0 ? [] : [row(word('paid'), paid, true)]),
    ...(due === 0 ? [] : [row(word(due > 0 ? 'due' : 'toGiveBack'), Math.abs(due), true)]),
  ];
  const takers = new Set(payments.filter(({amount}) => amount > 0).map(each => each.takenByName));

  return {
    title: WORDS[title].en,
    date: bill.date,
    patient: describePatient(patient, bill.date),
    blocks: [
      {kind: 'title', text: word(title)},
      {kind: 'amounts', rows: charges},
      {kind: 'amounts', rows: settlement},
    ],
    closing: [{label: word('takenBy'), value: [...takers].join(', ')}],
    isSigned: false,
    isSlip,
  };
};
