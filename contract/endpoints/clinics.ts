import {TEAM} from '../schemas/accounts';
import {clinicChangeInput, clinicProgressSchema, newClinicInput} from '../schemas/clinicSettings';
import {clinicSchema} from '../schemas/clinics';
import type {EndpointTable} from './endpoint';

export const clinicEndpoints = {
  'POST /clinics': {
    summary: 'Create a clinic and mail its owner the admin invite',
    allow: 'anyone',
    body: newClinicInput,
    status: 202,
  },
  'GET /clinic': {
    summary: 'Read your clinic and its doctors',
    allow: [...TEAM, 'patient'],
    reply: clinicSchema,
  },
  'PATCH /clinic': {
    summary: 'Change the queue settings or, with the admin flag, the profile',
    allow: TEAM,
    body: clinicChangeInput,
    reply: clinicSchema,
  },
  'GET /clinic/progress': {
    summary: 'Read the first-run checklist and the measured consultation length',
    allow: TEAM,
    reply: clinicProgressSchema,
  },
} as const satisfies EndpointTable;
