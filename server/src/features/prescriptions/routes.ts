import {ROLES} from '../../../../contract/schemas/accounts';
import {idParams, pageOf} from '../../../../contract/schemas/common';
import {
  changePrescriptionInput,
  prescriptionQuery,
  prescriptionSchema,
  savePrescriptionInput,
} from '../../../../contract/schemas/prescriptions';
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
    route({
      method: 'post',
      path: '/prescriptions',
      summary: 'Save a draft, or finalise it once every warning is confirmed',
      allow: ['doctor'],
      body: savePrescriptionInput,
      reply: prescriptionSchema,
      status: 201,
      auditRefusals,
      handle: (call, {body}) => savePrescription(call, body),
    }),
    route({
      method: 'get',
      path: '/prescriptions',
      summary: "List finalised prescriptions, newest first, or a doctor's own drafts",
      allow: ROLES,
      query: prescriptionQuery,
      reply: pageOf(prescriptionSchema),
      auditRefusals,
      handle: (call, {query}) => listPrescriptions(call, query),
    }),
    route({
      method: 'get',
      path: '/prescriptions/:id',
      summary: 'Read a prescription',
      allow: ROLES,
      params: idParams,
      reply: prescriptionSchema,
      auditRefusals,
      handle: async (call, {params}) =>
        presentPrescription(call, await findPrescription(call, params.id)),
    }),
    route({
      method: 'patch',
      path: '/prescriptions/:id',
      summary: 'Cancel (a doctor), or dispense and mark items not supplied (its pharmacy)',
      allow: ['doctor', 'centre'],
      params: idParams,
      body: changePrescriptionInput,
      reply: prescriptionSchema,
      auditRefusals,
      handle: (call, {params, body}) => changePrescription(call, params.id, body),
    }),
    route({
      method: 'delete',
      path: '/prescriptions/:id',
      summary: 'Discard your own draft',
      allow: ['doctor'],
      params: idParams,
      auditRefusals,
      handle: (call, {params}) => discardDraft(call, params.id),
    }),
  ],
  recordKinds: [prescriptionRecord],
  listeners: [allergiesAdded.listen(alertAboutAllergies)],
  dataMigrations: [wordEarlierPrescriptions],
};
