import {ARCHIVE_TYPE, BUNDLE_TYPE} from '../../../../contract/rules/exportFiles';
import {TEAM} from '../../../../contract/schemas/accounts';
import {idParams} from '../../../../contract/schemas/common';
import {type Feature, route} from '../../shared/http/route';
import {exportClinic} from './archive/exportClinic';
import {exportPatient} from './fhir/exportPatient';

export const exportsFeature: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/exports/clinic',
      summary: 'Download the whole clinic as CSV files and report files',
      allow: TEAM,
      adminOnly: true,
      reply: ARCHIVE_TYPE,
      handle: exportClinic,
    }),
    route({
      method: 'get',
      path: '/exports/patients/:id',
      summary: 'Download one patient as a FHIR R4 bundle',
      allow: TEAM,
      adminOnly: true,
      params: idParams,
      reply: BUNDLE_TYPE,
      handle: (call, {params}) => exportPatient(call, params.id),
    }),
  ],
};
