import {sessionSchema, TEAM} from '../schemas/accounts';
import {idInput, idParams} from '../schemas/common';
import {deskCodeSchema, patientAccessSchema} from '../schemas/members';
import {linkInput} from '../schemas/signIn';
import type {EndpointTable} from './endpoint';

export const linkingEndpoints = {
  'POST /auth/link': {
    summary: "Link a patient record by its birth date or the desk's code",
    allow: 'signedIn',
    hasSecret: true,
    body: linkInput,
    reply: sessionSchema,
  },
  'GET /patients/:id/access': {
    summary: 'See who can sign in to a record, and who is invited to',
    allow: TEAM,
    params: idParams,
    reply: patientAccessSchema,
  },
  'POST /patients/:id/access/code': {
    summary: 'Issue a one-time code that links this record',
    allow: TEAM,
    hasSecret: true,
    params: idParams,
    reply: deskCodeSchema,
    status: 201,
  },
  'DELETE /patients/:id/access/:memberId': {
    summary: 'Unlink a sign-in from a record',
    allow: TEAM,
    params: idParams.extend({memberId: idInput}),
  },
} as const satisfies EndpointTable;
