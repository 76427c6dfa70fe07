import {TEAM} from '../schemas/accounts';
import {idParams, pageOf} from '../schemas/common';
import {
  changeAllergiesInput,
  editPatientInput,
  patientChangesQuery,
  patientChangesSchema,
  patientMatchSchema,
  patientQuery,
  patientSchema,
  registerPatientInput,
} from '../schemas/patients';
import type {EndpointTable} from './endpoint';

export const patientEndpoints = {
  'GET /patients': {
    summary: 'Search patients by name, phone or code; similar names follow the exact matches',
    allow: TEAM,
    reads: 'patient',
    query: patientQuery,
    reply: pageOf(patientMatchSchema),
  },
  'GET /patients/changes': {
    summary: 'List the patients changed since a revision',
    allow: TEAM,
    reads: 'patient',
    query: patientChangesQuery,
    reply: patientChangesSchema,
  },
  'POST /patients': {
    summary: 'Register a patient',
    allow: TEAM,
    body: registerPatientInput,
    reply: patientSchema,
    status: 201,
  },
  'GET /patients/:id': {
    summary: 'Read a patient, or the record that they were merged into',
    allow: [...TEAM, 'patient'],
    reads: 'patient',
    params: idParams,
    reply: patientSchema,
  },
  'PATCH /patients/:id': {
    summary: "Change a patient's details; a patient may set only their own notices and language",
    allow: [...TEAM, 'patient'],
    params: idParams,
    body: editPatientInput,
    reply: patientSchema,
  },
  'POST /patients/:id/allergies': {
    summary: 'Add and remove allergies, or record that none are known',
    allow: TEAM,
    params: idParams,
    body: changeAllergiesInput,
    reply: patientSchema,
  },
} as const satisfies EndpointTable;
