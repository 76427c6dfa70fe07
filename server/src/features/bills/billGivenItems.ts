import {and, eq, inArray, ne} from 'drizzle-orm';

import {applyBillChange} from '../../../../contract/rules/money/charges';
import {findPrice} from '../../../../contract/rules/money/findPrice';
import type {BillLine} from '../../../../contract/schemas/bills';
import type {Price} from '../../../../contract/schemas/fees';
import type {TeamCall} from '../../shared/http/call';
import {lookUpMedicines} from '../medicines/lookUpMedicines';
import {type PrescriptionRow, prescriptions} from '../prescriptions/tables';
import {openFromWhenDone} from '../queue/entries';
import {findBilledVisit} from './followVisits';
import {insertBill, updateBill} from './saveBill';
import {lockVisitBills, reconcileVisitBill} from './visitBills';

type Items = PrescriptionRow['items'];

/** What the visit's other prescriptions record as given. */
const listGivenBesides = async ({scope}: TeamCall, {id, visitId}: PrescriptionRow) => {
  const others = await scope.select(
    prescriptions,
    and(
      eq(prescriptions.visitId, visitId),
      ne(prescriptions.id, id),
      inArray(prescriptions.status, ['sent', 'dispensed']),
    ),
    {items: prescriptions.items},
  );
  return others.flatMap(other => other.items).filter(item => item.isGivenHere);
};

/** A second dose in one visit gets a key of its own. What has no price is listed at 0, for the desk. */
const toLines = async ({scope}: TeamCall, visitId: string, given: Items, prices: Price[]) => {
  const ids = given.map(item => item.medicineId);
  const findMedicine = await lookUpMedicines(scope, ids);
  return given.map(({medicineId, name}, index): BillLine => {
    const {genericName, form} = findMedicine(medicineId) ?? {};
    const dose = ids.slice(0, index + 1).filter(id => id === medicineId).length;
    const amount = findPrice(prices, [name, genericName, form].join(' '))?.amount ?? 0;
    return {key: `${visitId} ${medicineId} ${dose}`, kind: 'given', name, amount};
  });
};

const lacks = (lines: BillLine[], {key}: BillLine) => !lines.some(line => line.key === key);

/**
 * A prescription cancelled on a later day leaves its bill alone. A correction in that visit then
 * takes the place of its lines, so that no dose is billed twice or at a new price.
 */
export const billGivenItems = async (call: TeamCall, prescription: PrescriptionRow) => {
  const {fees} = call.actor.clinic;
  const given = prescription.items.filter(item => item.isGivenHere);
  if (!fees || given.length === 0) {
    return;
  }
  const {visitId} = prescription;
  const visit = await findBilledVisit(call, visitId);
  const isCancelled = prescription.status === 'cancelled';
  if (isCancelled && visit.date < openFromWhenDone(call)) {
    return;
  }
  await reconcileVisitBill(call, visit);
  const bill = (await lockVisitBills(call, visit)).find(each => each.doctorId === visit.doctorId);
  const besides = await listGivenBesides(call, prescription);
  const lines = await toLines(call, visitId, [...besides, ...given], fees.prices);
  const standing = isCancelled ? lines.slice(0, besides.length) : lines;
  const added = standing.slice(besides.length);
  if (bill) {
    const removeLines = bill.lines
      .filter(
        line => line.kind === 'given' && line.key.startsWith(visitId) && lacks(standing, line),
      )
      .map(({key}) => key);
    const change = {removeLines, setLines: added.filter(line => lacks(bill.lines, line))};
    await updateBill(call, bill, 'edited', {lines: applyBillChange(bill, change).lines});
  } else if (!isCancelled) {
    await insertBill(call, {...visit, visitId, lines: added, isForVisit: true});
  }
};
