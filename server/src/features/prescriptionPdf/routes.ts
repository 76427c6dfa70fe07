import {ROLES} from '../../../../contract/schemas/accounts';
import {idParams} from '../../../../contract/schemas/common';
import {type Feature, route} from '../../shared/http/route';
import {prescriptionRecord} from '../prescriptions/record';
import {drawPrescription} from './drawPrescription';

export const prescriptionPdfFeature: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/prescriptions/:id/pdf',
      summary: 'Get a finalised prescription as a PDF',
      allow: ROLES,
      params: idParams,
      reply: 'application/pdf',
      auditRefusals: prescriptionRecord,
      handle: (call, {params}) => drawPrescription(call, params.id),
    }),
  ],
};
