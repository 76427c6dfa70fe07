import {toReceipt} from '../../../../contract/rules/paper/toReceipt';
import {toRequest} from '../../http/request';
import type {PaperDocument} from '../paper/paperDocument';
import {selectPatient} from '../patients/selectPatients';
import {selectBills} from './selectBills';
import {findSameBill, type ShownBill} from './shownBill';

export const receiptOf = (bill: ShownBill, paper: 'page' | 'slip' = 'page'): PaperDocument => ({
  request: toRequest('GET /bills/:id/pdf', {id: bill.id, paper}),
  patientId: bill.patientId,
  readSaved: (_dispatch, getState) => {
    const latest = findSameBill(selectBills(getState()), bill) ?? bill;
    const patient = selectPatient(getState(), latest.patientId);
    return (
      patient && {content: toReceipt(latest, patient, paper === 'slip'), doctorId: latest.doctorId}
    );
  },
});
