import {TEAM} from '../schemas/accounts';
import {idParams, pageOf} from '../schemas/common';
import {dangerQuery, dangerSchema} from '../schemas/labValues';
import {recordVitalsInput, vitalsChangeSchema, vitalsQuery, vitalsSchema} from '../schemas/visits';
import type {EndpointTable} from './endpoint';

export const vitalsEndpoints = {
  'POST /vitals': {
    summary: "Record or correct a patient's vitals",
    allow: TEAM,
    body: recordVitalsInput,
    reply: vitalsSchema,
    status: 201,
  },
  'GET /vitals': {
    summary: "List a patient's vitals, newest first",
    allow: TEAM,
    reads: 'vitals',
    query: vitalsQuery,
    reply: pageOf(vitalsSchema),
  },
  'GET /vitals/dangerous': {
    summary:
      "List today's vitals of each patient who has had a dangerous reading, and the queue's critical lab values",
    allow: TEAM,
    reads: 'vitals',
    query: dangerQuery,
    reply: dangerSchema,
  },
  'GET /vitals/:id/history': {
    summary: 'List the earlier values of a corrected reading, newest first',
    allow: TEAM,
    params: idParams,
    reply: pageOf(vitalsChangeSchema),
  },
  'DELETE /vitals/:id': {
    summary: 'Mark a reading as entered in error',
    allow: TEAM,
    params: idParams,
  },
} as const satisfies EndpointTable;
