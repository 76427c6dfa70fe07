import {CLINICAL_ROLES, memberSchema, TEAM} from '../schemas/accounts';
import {doctorSchema} from '../schemas/clinics';
import {idParams, pageOf, pageQuery} from '../schemas/common';
import {accessChangeInput, awayInput, colleagueSchema, profileInput} from '../schemas/members';
import type {EndpointTable} from './endpoint';

export const memberEndpoints = {
  'GET /members': {
    summary: 'List the people who work at your clinic or centre',
    allow: CLINICAL_ROLES,
    adminOnly: true,
    query: pageQuery,
    reply: pageOf(colleagueSchema),
  },
  'PATCH /members/:id': {
    summary: "Change a member's admin flag, or deactivate or reactivate them",
    allow: CLINICAL_ROLES,
    adminOnly: true,
    params: idParams,
    body: accessChangeInput,
    reply: colleagueSchema,
  },
  'PATCH /me': {
    summary: "Change your name or, as a doctor, your prescriber's details",
    allow: CLINICAL_ROLES,
    body: profileInput,
    reply: memberSchema,
  },
  'PATCH /doctors/:id': {
    summary: 'Say until when a doctor is away, or that they are back',
    allow: TEAM,
    params: idParams,
    body: awayInput,
    reply: doctorSchema,
  },
} as const satisfies EndpointTable;
