import {type Feature, route} from '../../shared/http/route';
import {prescriptionRecord} from '../prescriptions/record';
import {drawPrescription} from './drawPrescription';

export const prescriptionPdfFeature: Feature = {
  routes: [
    route('GET /prescriptions/:id/pdf', {
      auditRefusals: prescriptionRecord,
      handle: (call, {params}) => drawPrescription(call, params.id),
    }),
  ],
};
