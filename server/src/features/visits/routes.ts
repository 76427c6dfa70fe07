import {type Feature, route} from '../../shared/http/route';
import {changeVisit} from './changeVisit';
import {listVisits, readVisit} from './listVisits';
import {listVitals} from './listVitals';
import {recordVitals, removeVitals} from './recordVitals';
import {startVisit} from './startVisit';

export const visitsFeature: Feature = {
  routes: [
    route('POST /visits', (call, {body}) =>
      startVisit(call, {...body, doctorId: call.actor.memberId}),
    ),
    route('GET /visits', (call, {query}) => listVisits(call, query)),
    route('GET /visits/:id', (call, {params}) => readVisit(call, params.id)),
    route('PATCH /visits/:id', (call, {params, body}) => changeVisit(call, params.id, body)),
    route('POST /vitals', (call, {body}) => recordVitals(call, body)),
    route('GET /vitals', (call, {query}) => listVitals(call, query)),
    route('DELETE /vitals/:id', (call, {params}) => removeVitals(call, params.id)),
  ],
};
