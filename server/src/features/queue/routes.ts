import {TEAM} from '../../../../contract/schemas/accounts';
import {idParams} from '../../../../contract/schemas/common';
import {
  changeEntryInput,
  checkInInput,
  queueQuery,
  queueSchema,
  waitEntrySchema,
} from '../../../../contract/schemas/queue';
import {type Feature, route} from '../../shared/http/route';
import {changeEntry} from './changeEntry';
import {checkIn} from './checkIn';
import {closeOvernight} from './closeOvernight';
import {readQueue} from './readQueue';

const TEAM_AND_PATIENTS = [...TEAM, 'patient'] as const;

export const queueFeature: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/queue',
      summary: 'List active wait entries in order; a patient gets only their own',
      allow: TEAM_AND_PATIENTS,
      query: queueQuery,
      reply: queueSchema,
      handle: async (call, {query}) => ({items: await readQueue(call, query), nextCursor: null}),
    }),
    route({
      method: 'post',
      path: '/waitlist/checkin',
      summary: 'Check a patient in; a repeat gets 200 and the entry that they hold',
      allow: TEAM_AND_PATIENTS,
      body: checkInInput,
      reply: waitEntrySchema,
      status: 201,
      handle: (call, {body}) => checkIn(call, body),
    }),
    route({
      method: 'patch',
      path: '/waitlist/:id',
      summary: "Change an entry's status, reorder it, transfer it or mark it arrived",
      allow: TEAM_AND_PATIENTS,
      params: idParams,
      body: changeEntryInput,
      reply: waitEntrySchema,
      handle: (call, {params, body}) => changeEntry(call, params.id, body),
    }),
  ],
  sweeps: [closeOvernight],
};
