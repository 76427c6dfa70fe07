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

/** A second dose in one visit gets a key of its own. What has no price is listed at 0, for the desk. */
const toLines = async (
  {scope}: TeamCall,
  {id, visitId, items}: PrescriptionRow,
  prices: Price[],
) => {
  const given = items.filter(item => item.isGivenHere);
  const others = await scope.select(
    prescriptions,
    and(
      eq(prescriptions.visitId, visitId),
      ne(prescriptions.id, id),
      inArray(prescriptions.status, ['sent', 'dispensed']),
    ),
    {items: prescriptions.items},
  );
  const givenBesides = others.flatMap(other => other.items).filter(item => item.isGivenHere);
  const findMedicine = await lookUpMedicines(
    scope,
    given.map(item => item.medicineId),
  );
  return given.map(({medicineId, name}): BillLine => {
    const {genericName, form} = findMedicine(medicineId) ?? {};
    const dose = givenBesides.filter(item => item.medicineId === medicineId).length + 1;
    const amount = findPrice(prices, [name, genericName, form].join(' '))?.amount ?? 0;
    return {key: `${visitId} ${medicineId} ${dose}`, kind: 'given', name, amount};
  });
};

/** A prescription cancelled on a later day leaves its bill alone: what was given stays given. */
export const billGivenItems = async (call: TeamCall, prescription: PrescriptionRow) => {
  const {fees} = call.actor.clinic;
  if (!fees || !prescription.items.some(item => item.isGivenHere)) {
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
  const given = await toLines(call, prescription, fees.prices);
  if (bill) {
    const change = isCancelled ? {removeLines: given.map(({key}) => key)} : {setLines: given};
    await updateBill(call, bill, 'edited', {lines: applyBillChange(bill, change).lines});
  } else if (!isCancelled) {
    await insertBill(call, {...visit, visitId, lines: given, isForVisit: true});
  }
};
