import {type Feature, route} from '../../shared/http/route';
import {letterChanged} from '../letters/hooks';
import {prescriptionChanged} from '../prescriptions/hooks';
import {entryStatusChanged} from '../queue/hooks';
import {visitFinished} from '../visits/hooks';
import {addPayment} from './addPayment';
import {billCertificate} from './billCertificate';
import {billGivenItems} from './billGivenItems';
import {drawReceipt} from './drawReceipt';
import {followEntries, followFinishedVisit} from './followVisits';
import {listBillChanges} from './listBillChanges';
import {findBill, listBills, listTodaysBills} from './readBills';
import {billRecord} from './record';
import {changeBill, createBill} from './writeBill';

export const billsFeature: Feature = {
  routes: [
    route('GET /bills', (call, {query}) => listBills(call, query)),
    route('GET /bills/today', listTodaysBills),
    route('GET /bills/:id', (call, {params}) => findBill(call, params.id)),
    route('GET /bills/:id/history', (call, {params}) => listBillChanges(call, params.id)),
    route('GET /bills/:id/pdf', (call, {params, query}) => drawReceipt(call, params.id, query)),
    route('POST /bills', (call, {body}) => createBill(call, body)),
    route('PATCH /bills/:id', (call, {params, body}) => changeBill(call, params.id, body)),
    route('POST /bills/:id/payments', (call, {params, body}) => addPayment(call, params.id, body)),
  ],
  recordKinds: [billRecord],
  listeners: [
    entryStatusChanged.listen(followEntries),
    visitFinished.listen(followFinishedVisit),
    prescriptionChanged.listen(billGivenItems),
    letterChanged.listen(billCertificate),
  ],
};
