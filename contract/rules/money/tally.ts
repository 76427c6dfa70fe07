import type {PaymentMethod} from '../../schemas/bills';
import type {CashEntry} from '../../schemas/cashBook';
import {sumAmounts} from './currency';

type Entries = readonly CashEntry[];

const sumBy = (entries: Entries, method: PaymentMethod) =>
  sumAmounts(entries.filter(each => each.method === method));

const shareOut = (entries: Entries, personOf: (entry: CashEntry) => [id: string, name: string]) =>
  [...new Map(entries.map(personOf))]
    .map(([id, name]) => {
      const own = entries.filter(entry => personOf(entry)[0] === id);
      return {id, name, amount: sumAmounts(own), cash: sumBy(own, 'cash')};
    })
    .sort((a, b) => b.amount - a.amount);

/** A day's sums. None is stored, so none can differ from its entries. */
export const tally = (entries: Entries) => {
  const by = (method: PaymentMethod) => sumBy(entries, method);
  return {
    total: sumAmounts(entries),
    refunded: Math.abs(sumAmounts(entries.filter(({amount}) => amount < 0))),
    byMethod: {cash: by('cash'), upi: by('upi'), card: by('card')},
    byDoctor: shareOut(entries, entry => [entry.doctorId, entry.doctorName]),
    byTaker: shareOut(entries, entry => [entry.takenById, entry.takenByName]),
  };
};
