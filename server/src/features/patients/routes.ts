import {TEAM} from '../../../../contract/schemas/accounts';
import {idParams, pageOf} from '../../../../contract/schemas/common';
import {
  changeAllergiesInput,
  editPatientInput,
  patientChangesQuery,
  patientChangesSchema,
  patientQuery,
  patientSchema,
  registerPatientInput,
} from '../../../../contract/schemas/patients';
import {type Feature, route} from '../../shared/http/route';
import {changeAllergies} from './changeAllergies';
import {editPatient} from './editPatient';
import {findPatient} from './findPatient';
import {listPatientChanges} from './listPatientChanges';
import {listPatients} from './listPatients';
import {registerPatient} from './registerPatient';

export const patientsFeature: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/patients',
      summary: 'Search patients by name, phone or code',
      allow: TEAM,
      query: patientQuery,
      reply: pageOf(patientSchema),
      handle: (call, {query}) => listPatients(call, query),
    }),
    route({
      method: 'get',
      path: '/patients/changes',
      summary: 'List the patients changed since a revision',
      allow: TEAM,
      query: patientChangesQuery,
      reply: patientChangesSchema,
      handle: (call, {query}) => listPatientChanges(call, query),
    }),
    route({
      method: 'post',
      path: '/patients',
      summary: 'Register a patient',
      allow: TEAM,
      body: registerPatientInput,
      reply: patientSchema,
      status: 201,
      handle: (call, {body}) => registerPatient(call, body),
    }),
    route({
      method: 'get',
      path: '/patients/:id',
      summary: 'Read a patient, or the record that they were merged into',
      allow: [...TEAM, 'patient'],
      params: idParams,
      reply: patientSchema,
      handle: (call, {params}) => findPatient(call, params.id),
    }),
    route({
      method: 'patch',
      path: '/patients/:id',
      summary: "Change a patient's details; a patient may set only their own notices and language",
      allow: [...TEAM, 'patient'],
      params: idParams,
      body: editPatientInput,
      reply: patientSchema,
      handle: (call, {params, body}) => editPatient(call, params.id, body),
    }),
    route({
      method: 'post',
      path: '/patients/:id/allergies',
      summary: 'Add and remove allergies, or record that none are known',
      allow: TEAM,
      params: idParams,
      body: changeAllergiesInput,
      reply: patientSchema,
      handle: (call, {params, body}) => changeAllergies(call, params.id, body),
    }),
  ],
};
