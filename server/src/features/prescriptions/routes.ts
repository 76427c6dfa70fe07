import {type Feature, route} from '../../shared/http/route';
import {allergiesAdded} from '../patients/hooks';
import {alertAboutAllergies} from './alertAboutAllergies';
import {changePrescription} from './changePrescription';
import {discardDraft} from './discardDraft';
import {findPrescription} from './findPrescription';
import {listPrescriptions} from './listPrescriptions';
import {presentPrescription} from './presentPrescription';
import {prescriptionRecord} from './record';
import {savePrescription} from './savePrescription';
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
    route('GET /prescriptions/:id', {
      auditRefusals,
      handle: async (call, {params}) =>
        presentPrescription(call, await findPrescription(call, params.id)),
    }),
    route('PATCH /prescriptions/:id', {
      auditRefusals,
      handle: (call, {params, body}) => changePrescription(call, params.id, body),
    }),
    route('DELETE /prescriptions/:id', {
      auditRefusals,
      handle: (call, {params}) => discardDraft(call, params.id),
    }),
  ],
  recordKinds: [prescriptionRecord],
  listeners: [allergiesAdded.listen(alertAboutAllergies)],
  dataMigrations: [wordEarlierPrescriptions],
};
