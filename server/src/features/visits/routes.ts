import {TEAM} from '../../../../contract/schemas/accounts';
import {idParams, pageOf} from '../../../../contract/schemas/common';
import {
  changeVisitInput,
  listedVisitSchema,
  recordVitalsInput,
  startVisitInput,
  visitQuery,
  visitSchema,
  vitalsQuery,
  vitalsSchema,
} from '../../../../contract/schemas/visits';
import {type Feature, route} from '../../shared/http/route';
import {changeVisit} from './changeVisit';
import {listVisits, readVisit} from './listVisits';
import {listVitals} from './listVitals';
import {recordVitals, removeVitals} from './recordVitals';
import {startVisit} from './startVisit';

export const visitsFeature: Feature = {
  routes: [
    route({
      method: 'post',
      path: '/visits',
      summary: 'Start a visit with no token',
      allow: ['doctor'],
      body: startVisitInput,
      reply: visitSchema,
      status: 201,
      handle: (call, {body}) => startVisit(call, {...body, doctorId: call.actor.memberId}),
    }),
    route({
      method: 'get',
      path: '/visits',
      summary: "List a patient's visits, or your own open ones",
      allow: TEAM,
      query: visitQuery,
      reply: pageOf(listedVisitSchema),
      handle: (call, {query}) => listVisits(call, query),
    }),
    route({
      method: 'get',
      path: '/visits/:id',
      summary: 'Read a visit',
      allow: TEAM,
      params: idParams,
      reply: listedVisitSchema,
      handle: (call, {params}) => readVisit(call, params.id),
    }),
    route({
      method: 'patch',
      path: '/visits/:id',
      summary: 'Write the notes or diagnosis of your own visit, or finish it',
      allow: ['doctor'],
      params: idParams,
      body: changeVisitInput,
      reply: visitSchema,
      handle: (call, {params, body}) => changeVisit(call, params.id, body),
    }),
    route({
      method: 'post',
      path: '/vitals',
      summary: "Record or correct a patient's vitals",
      allow: TEAM,
      body: recordVitalsInput,
      reply: vitalsSchema,
      status: 201,
      handle: (call, {body}) => recordVitals(call, body),
    }),
    route({
      method: 'get',
      path: '/vitals',
      summary: "List a patient's vitals, newest first",
      allow: TEAM,
      query: vitalsQuery,
      reply: pageOf(vitalsSchema),
      handle: (call, {query}) => listVitals(call, query),
    }),
    route({
      method: 'delete',
      path: '/vitals/:id',
      summary: 'Remove vitals that were entered by mistake',
      allow: TEAM,
      params: idParams,
      handle: (call, {params}) => removeVitals(call, params.id),
    }),
  ],
};
