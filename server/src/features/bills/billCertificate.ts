import {and, eq, isNull} from 'drizzle-orm';

import {priceKey} from '../../../../contract/rules/money/fees';
import {findPrice} from '../../../../contract/rules/money/findPrice';
import type {BillLine} from '../../../../contract/schemas/bills';
import type {TeamCall} from '../../shared/http/call';
import {type LetterRow, letters} from '../letters/tables';
import {openFromWhenDone} from '../queue/entries';
import {feeLines} from './feeLines';
import {findBilledVisit} from './followVisits';
import {insertBill, updateBill} from './saveBill';
import {lockVisitBills} from './visitBills';

const countCertificates = ({scope}: TeamCall, {patientId, visitId}: LetterRow) =>
  scope.count(
    letters,
    and(
      eq(letters.patientId, patientId),
      eq(letters.visitId, visitId),
      eq(letters.kind, 'certificate'),
      isNull(letters.withdrawal),
    ),
  );

/** A visit is charged for one certificate, on its own day, so a corrected copy costs nothing more. */
export const billCertificate = async (call: TeamCall, letter: LetterRow) => {
  const price = findPrice(call.actor.clinic.fees?.prices ?? [], 'medical certificate');
  if (!price || letter.kind !== 'certificate') {
    return;
  }
  const {visitId} = letter;
  const visit = await findBilledVisit(call, visitId);
  if (visit.date < openFromWhenDone(call)) {
    return;
  }
  const line: BillLine = {...price, key: `${visitId} certificate`, kind: 'other'};
  const bill = (await lockVisitBills(call, visit)).find(each => each.doctorId === visit.doctorId);
  // Someone may have added it from the price list already.
  const isSame = ({key, name}: BillLine) =>
    key === line.key || priceKey(name) === priceKey(line.name);

  if (letter.withdrawal) {
    if (
      bill?.lines.some(({key}) => key === line.key) &&
      (await countCertificates(call, letter)) === 0
    ) {
      await updateBill(call, bill, 'edited', {
        lines: bill.lines.filter(({key}) => key !== line.key),
      });
    }
  } else if (!bill) {
    const lines = [...(await feeLines(call, visit)), line];
    await insertBill(call, {...visit, visitId, lines, isForVisit: true});
  } else if (!bill.lines.some(isSame)) {
    await updateBill(call, bill, 'edited', {lines: [...bill.lines, line]});
  }
};
