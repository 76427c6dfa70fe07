import {TEAM} from '../../../../contract/schemas/accounts';
import {idParams, pageOf} from '../../../../contract/schemas/common';
import {
  createMedicineInput,
  editMedicineInput,
  medicineChangesQuery,
  medicineChangesSchema,
  medicineMatchSchema,
  medicineQuery,
  medicineSchema,
} from '../../../../contract/schemas/medicines';
import {safetyKnowledgeSchema} from '../../../../contract/schemas/safetyKnowledge';
import type {TeamCall} from '../../shared/http/call';
import {type Feature, route} from '../../shared/http/route';
import {accessDenied} from '../../shared/refusals/Refusal';
import {safetyKnowledge} from './catalogue';
import {createMedicine} from './createMedicine';
import {editMedicine} from './editMedicine';
import {listMedicineChanges} from './listMedicineChanges';
import {listMedicines} from './listMedicines';

const asDoctorOrAdmin = (call: TeamCall) => {
  if (call.actor.role !== 'doctor' && !call.actor.isAdmin) {
    throw accessDenied();
  }
  return call;
};

export const medicinesFeature: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/medicines',
      summary: "Search or list the starter catalogue and the clinic's own medicines",
      allow: TEAM,
      query: medicineQuery,
      reply: pageOf(medicineMatchSchema),
      handle: (call, {query}) => listMedicines(call, query),
    }),
    route({
      method: 'get',
      path: '/medicines/changes',
      summary: "Fill a device's medicine list, or fetch what changed since its version",
      allow: TEAM,
      query: medicineChangesQuery,
      reply: medicineChangesSchema,
      handle: (call, {query}) => listMedicineChanges(call, query),
    }),
    route({
      method: 'get',
      path: '/medicines/knowledge',
      summary: 'Read the data that the safety checks run on',
      allow: TEAM,
      reply: safetyKnowledgeSchema,
      handle: () => safetyKnowledge,
    }),
    route({
      method: 'post',
      path: '/medicines',
      summary: "Add a clinic's own medicine (doctors and admins)",
      allow: TEAM,
      body: createMedicineInput,
      reply: medicineSchema,
      status: 201,
      handle: (call, {body}) => createMedicine(asDoctorOrAdmin(call), body),
    }),
    route({
      method: 'patch',
      path: '/medicines/:id',
      summary: "Edit or retire a clinic's own medicine (doctors and admins)",
      allow: TEAM,
      params: idParams,
      body: editMedicineInput,
      reply: medicineSchema,
      handle: (call, {params, body}) => editMedicine(asDoctorOrAdmin(call), params.id, body),
    }),
  ],
};
