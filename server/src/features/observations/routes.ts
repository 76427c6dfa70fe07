import {type Feature, route} from '../../shared/http/route';
import {listVitals} from './listVitals';
import {vitalsRecord} from './record';
import {markEnteredInError, recordVitals} from './recordVitals';

export const observationsFeature: Feature = {
  routes: [
    route('POST /vitals', (call, {body}) => recordVitals(call, body)),
    route('GET /vitals', (call, {query}) => listVitals(call, query)),
    route('DELETE /vitals/:id', (call, {params}) => markEnteredInError(call, params.id)),
  ],
  recordKinds: [vitalsRecord],
};
