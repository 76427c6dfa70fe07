import {TEAM} from '../schemas/accounts';
import {idParams, pageOf} from '../schemas/common';
import {recordVitalsInput, vitalsQuery, vitalsSchema} from '../schemas/visits';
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
    query: vitalsQuery,
    reply: pageOf(vitalsSchema),
  },
  'DELETE /vitals/:id': {
    summary: 'Remove vitals that were entered by mistake',
    allow: TEAM,
    params: idParams,
  },
} as const satisfies EndpointTable;
