import {type Feature, route} from '../../shared/http/route';
import {factsChanged} from '../patients/hooks';
import {diagnosisChanged} from '../visits/hooks';
import {changePrescription} from './changePrescription';
import {discardDraft} from './discardDraft';
import {findPrescription} from './findPrescription';
import {listInbox} from './listInbox';
import {listPrescriptions} from './listPrescriptions';
import {presentPrescription} from './presentPrescription';
import {recheckPrescriptions, recheckVisit} from './recheckPrescriptions';
import {prescriptionRecord} from './record';
import {recordHandover} from './recordHandover';
import {savePrescription} from './savePrescription';
import {keepSignedSearchKeys} from './signedSearchKeys';
import {wordEarlierPrescriptions} from './wordEarlierPrescriptions';

const auditRefusals = prescriptionRecord;

export const prescriptionsFeature: Feature = {
  routes: [
    route('POST /prescriptions', {
      auditRefusals,
      handle: (call, {body}) => savePrescription(call, body),
    }),
    route('GET /prescriptions', {
      auditRefusals,
      handle: (call, {query}) => listPrescriptions(call, query),
    }),
    route('GET /inbox/prescriptions', (call, {query}) => listInbox(call, query)),
    route('GET /prescriptions/:id', {
      auditRefusals,
      handle: async (call, {params}) =>
        presentPrescription(call, await findPrescription(call, params.id)),
    }),
    route('PATCH /prescriptions/:id', {
      auditRefusals,
      handle: (call, {params, body}) => changePrescription(call, params.id, body),
    }),
    route('POST /prescriptions/:id/handovers', {
      auditRefusals,
      handle: (call, {params, body}) => recordHandover(call, params.id, body),
    }),
    route('DELETE /prescriptions/:id', {
      auditRefusals,
      handle: (call, {params}) => discardDraft(call, params.id),
    }),
  ],
  recordKinds: [prescriptionRecord],
  listeners: [
    factsChanged.listen(recheckPrescriptions),
    factsChanged.listen(keepSignedSearchKeys),
    diagnosisChanged.listen(recheckVisit),
  ],
  dataMigrations: [wordEarlierPrescriptions],
};
