import {TEAM} from '../../../../contract/schemas/accounts';
import {idParams, pageOf} from '../../../../contract/schemas/common';
import {mergeInput, mergeQuery, mergeSchema} from '../../../../contract/schemas/patients';
import {type Feature, route} from '../../shared/http/route';
import {listMerges} from './listMerges';
import {mergePatients} from './mergePatients';
import {undoMerge} from './undoMerge';

export const mergesFeature: Feature = {
  routes: [
    route({
      method: 'post',
      path: '/merges',
      summary: 'Merge a duplicate patient into the record that is kept',
      allow: TEAM,
      body: mergeInput,
      reply: mergeSchema,
      status: 201,
      handle: (call, {body}) => mergePatients(call, body),
    }),
    route({
      method: 'get',
      path: '/merges',
      summary: 'List the records merged into a patient, newest first',
      allow: TEAM,
      query: mergeQuery,
      reply: pageOf(mergeSchema),
      handle: (call, {query}) => listMerges(call, query.patientId),
    }),
    route({
      method: 'post',
      path: '/merges/:id/undo',
      summary: 'Undo a merge',
      allow: TEAM,
      params: idParams,
      reply: mergeSchema,
      handle: (call, {params}) => undoMerge(call, params.id),
    }),
  ],
};
