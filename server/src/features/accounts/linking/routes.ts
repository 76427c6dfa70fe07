import {sessionSchema, TEAM} from '../../../../../contract/schemas/accounts';
import {idInput, idParams} from '../../../../../contract/schemas/common';
import {deskCodeSchema, patientAccessSchema} from '../../../../../contract/schemas/members';
import {linkInput} from '../../../../../contract/schemas/signIn';
import {route} from '../../../shared/http/route';
import {issueDeskCode} from './deskCodes';
import {linkRecord} from './linkRecord';
import {readPatientAccess, unlinkSignIn} from './patientAccess';

export const linkingRoutes = [
  route({
    method: 'post',
    path: '/auth/link',
    summary: "Link a patient record by its birth date or the desk's code",
    allow: 'signedIn',
    holdsSecret: true,
    body: linkInput,
    reply: sessionSchema,
    handle: (call, {body}) => linkRecord(call, body),
  }),
  route({
    method: 'get',
    path: '/patients/:id/access',
    summary: 'See who can sign in to a record, and who is invited to',
    allow: TEAM,
    params: idParams,
    reply: patientAccessSchema,
    handle: (call, {params}) => readPatientAccess(call, params.id),
  }),
  route({
    method: 'post',
    path: '/patients/:id/access/code',
    summary: 'Issue a one-time code that links this record',
    allow: TEAM,
    holdsSecret: true,
    params: idParams,
    reply: deskCodeSchema,
    status: 201,
    handle: (call, {params}) => issueDeskCode(call, params.id),
  }),
  route({
    method: 'delete',
    path: '/patients/:id/access/:memberId',
    summary: 'Unlink a sign-in from a record',
    allow: TEAM,
    params: idParams.extend({memberId: idInput}),
    handle: (call, {params}) => unlinkSignIn(call, params.id, params.memberId),
  }),
];
