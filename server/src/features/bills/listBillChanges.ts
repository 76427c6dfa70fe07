import {applyBillChange} from '../../../../contract/rules/money/charges';
import {billChangeSchema, type Charges} from '../../../../contract/schemas/bills';
import type {TeamCall} from '../../shared/http/call';
import {readHistory} from '../history/readHistory';
import {billRecord} from './record';

const FIELDS = billChangeSchema.shape.before.keyof().options;

/** Newest first. History holds only the columns that changed, so it is read back from the present. */
export const listBillChanges = async (call: TeamCall, id: string) => {
  const bill = await call.scope.find(billRecord, id);
  const changes = await readHistory(call, billRecord, {patientId: bill.patientId, recordId: id});
  let charges: Charges = bill;
  const items = changes
    .filter(({before}) => FIELDS.some(field => field in before))
    .map(({before, changedAt: at, memberName}) => {
      charges = applyBillChange({...charges, ...before}, {});
      return {at, memberName, before: charges};
    });
  return {items, nextCursor: null};
};
