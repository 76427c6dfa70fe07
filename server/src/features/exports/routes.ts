import {type Feature, route} from '../../shared/http/route';
import {exportClinic} from './archive/exportClinic';
import {exportPatient} from './fhir/exportPatient';

export const exportsFeature: Feature = {
  routes: [
    route('GET /exports/clinic', exportClinic),
    route('GET /exports/patients/:id', (call, {params}) => exportPatient(call, params.id)),
  ],
};
