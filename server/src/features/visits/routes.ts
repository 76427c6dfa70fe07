import {type Feature, route} from '../../shared/http/route';
import {changeVisit} from './changeVisit';
import {listVisits, readVisit} from './listVisits';
import {visitRecord} from './record';
import {startVisit} from './startVisit';

export const visitsFeature: Feature = {
  routes: [
    route('POST /visits', (call, {body}) =>
      startVisit(call, {...body, doctorId: call.actor.memberId}),
    ),
    route('GET /visits', (call, {query}) => listVisits(call, query)),
    route('GET /visits/:id', (call, {params}) => readVisit(call, params.id)),
    route('PATCH /visits/:id', (call, {params, body}) => changeVisit(call, params.id, body)),
  ],
  recordKinds: [visitRecord],
};
