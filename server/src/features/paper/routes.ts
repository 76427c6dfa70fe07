import {type Feature, route} from '../../shared/http/route';
import {prescriptionRecord} from '../prescriptions/record';
import {drawPrescription} from './drawPrescription';
import {drawVisitSheet} from './drawVisitSheet';
import {listOwnVisits} from './listOwnVisits';
import {acceptPicture, addPicture, choosePicture, readPicture} from './pictures';

export const paperFeature: Feature = {
  routes: [
    route('GET /prescriptions/:id/pdf', {
      auditRefusals: prescriptionRecord,
      handle: (call, {params}) => drawPrescription(call, params.id),
    }),
    route('GET /visits/:id/pdf', (call, {params, query}) =>
      drawVisitSheet(call, params.id, query.use),
    ),
    route('GET /me/visits', (call, {query}) => listOwnVisits(call, query)),
    route('POST /me/signature', {
      before: (call, {file}) => acceptPicture(call, 'signature', file),
      handle: (call, {before}) => addPicture(call, 'signature', before),
    }),
    route('DELETE /me/signature', call => choosePicture(call, 'signature', null)),
    route('POST /clinic/logo', {
      before: (call, {file}) => acceptPicture(call, 'logo', file),
      handle: (call, {before}) => addPicture(call, 'logo', before),
    }),
    route('DELETE /clinic/logo', call => choosePicture(call, 'logo', null)),
    route('GET /pictures/:id', (call, {params}) => readPicture(call, params.id)),
  ],
};
