import {type Feature, route} from '../../shared/http/route';
import {listConditionChanges} from './listConditionChanges';
import {listVisitChanges} from './listVisitChanges';
import {listVitalsChanges} from './listVitalsChanges';

export const historyFeature: Feature = {
  routes: [
    route('GET /conditions/:id/history', (call, {params}) => listConditionChanges(call, params.id)),
    route('GET /visits/:id/history', (call, {params}) => listVisitChanges(call, params.id)),
    route('GET /vitals/:id/history', (call, {params}) => listVitalsChanges(call, params.id)),
  ],
};
