import {CLINICAL_ROLES, memberSchema, TEAM} from '../../../../../contract/schemas/accounts';
import {doctorSchema} from '../../../../../contract/schemas/clinics';
import {idParams, pageOf, pageQuery} from '../../../../../contract/schemas/common';
import {
  accessChangeInput,
  awayInput,
  colleagueSchema,
  profileInput,
} from '../../../../../contract/schemas/members';
import {route} from '../../../shared/http/route';
import {changeAccess} from './changeAccess';
import {changeProfile, setDoctorAway} from './changeProfile';
import {listColleagues} from './listColleagues';

export const memberRoutes = [
  route({
    method: 'get',
    path: '/members',
    summary: 'List the people who work at your clinic or centre',
    allow: CLINICAL_ROLES,
    adminOnly: true,
    query: pageQuery,
    reply: pageOf(colleagueSchema),
    handle: (call, {query}) => listColleagues(call, query),
  }),
  route({
    method: 'patch',
    path: '/members/:id',
    summary: "Change a member's admin flag, or deactivate or reactivate them",
    allow: CLINICAL_ROLES,
    adminOnly: true,
    params: idParams,
    body: accessChangeInput,
    reply: colleagueSchema,
    handle: (call, {params, body}) => changeAccess(call, params.id, body),
  }),
  route({
    method: 'patch',
    path: '/me',
    summary: "Change your name or, as a doctor, your prescriber's details",
    allow: CLINICAL_ROLES,
    body: profileInput,
    reply: memberSchema,
    handle: (call, {body}) => changeProfile(call, body),
  }),
  route({
    method: 'patch',
    path: '/doctors/:id',
    summary: 'Say until when a doctor is away, or that they are back',
    allow: TEAM,
    params: idParams,
    body: awayInput,
    reply: doctorSchema,
    handle: (call, {params, body}) => setDoctorAway(call, params.id, body),
  }),
];
