import {toReceipt} from '../../../../contract/rules/paper/toReceipt';
import type {ReceiptQuery} from '../../../../contract/schemas/bills';
import type {ClinicCall} from '../../shared/http/call';
import {readStationery} from '../paper/readStationery';
import {replyWithPage} from '../paper/replyWithPage';
import {findPatient} from '../patients/findPatient';
import {findBill} from './readBills';

export const drawReceipt = async (call: ClinicCall, id: string, {paper, use}: ReceiptQuery) => {
  const bill = await findBill(call, id);
  const [patient, stationery] = await Promise.all([
    findPatient(call, bill.patientId),
    readStationery(call, {doctorId: bill.doctorId, signedAt: bill.payments[0]?.takenAt ?? call.at}),
  ]);
  call.audit('bill.downloaded', bill);
  return replyWithPage(call, toReceipt(bill, patient, paper === 'slip'), stationery, use);
};
