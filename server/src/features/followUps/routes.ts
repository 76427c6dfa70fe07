import {TEAM} from '../../../../contract/schemas/accounts';
import {idParams, pageOf} from '../../../../contract/schemas/common';
import {
  changeFollowUpInput,
  createFollowUpInput,
  followUpQuery,
  followUpSchema,
} from '../../../../contract/schemas/followUps';
import {type Feature, route} from '../../shared/http/route';
import {listFollowUps} from './readFollowUps';
import {sendReminders} from './sendReminders';
import {changeFollowUp, createFollowUp} from './writeFollowUp';

export const followUpsFeature: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/followups',
      summary: 'List follow-ups by due date',
      allow: [...TEAM, 'patient'],
      query: followUpQuery,
      reply: pageOf(followUpSchema),
      handle: (call, {query}) => listFollowUps(call, query),
    }),
    route({
      method: 'post',
      path: '/followups',
      summary: 'Set a follow-up and tell the patient',
      allow: TEAM,
      body: createFollowUpInput,
      reply: followUpSchema,
      status: 201,
      handle: (call, {body}) => createFollowUp(call, body),
    }),
    route({
      method: 'patch',
      path: '/followups/:id',
      summary: 'Reschedule, complete or cancel a follow-up',
      allow: TEAM,
      params: idParams,
      body: changeFollowUpInput,
      reply: followUpSchema,
      handle: (call, {params, body}) => changeFollowUp(call, params.id, body),
    }),
  ],
  sweeps: [sendReminders],
};
