import {TEAM} from '../schemas/accounts';
import {idParams, pageOf} from '../schemas/common';
import {
  createMedicineInput,
  editMedicineInput,
  medicineChangesQuery,
  medicineChangesSchema,
  medicineMatchSchema,
  medicineQuery,
  medicineSchema,
} from '../schemas/medicines';
import {safetyKnowledgeSchema} from '../schemas/safetyKnowledge';
import type {EndpointTable} from './endpoint';

export const medicineEndpoints = {
  'GET /medicines': {
    summary: "Search or list the starter catalogue and the clinic's own medicines",
    allow: TEAM,
    query: medicineQuery,
    reply: pageOf(medicineMatchSchema),
  },
  'GET /medicines/changes': {
    summary: "Fill a device's medicine list, or fetch what changed since its version",
    allow: TEAM,
    query: medicineChangesQuery,
    reply: medicineChangesSchema,
  },
  'GET /medicines/knowledge': {
    summary: 'Read the data that the safety checks run on',
    allow: TEAM,
    reply: safetyKnowledgeSchema,
  },
  'POST /medicines': {
    summary: "Add a clinic's own medicine (doctors and admins)",
    allow: TEAM,
    body: createMedicineInput,
    reply: medicineSchema,
    status: 201,
  },
  'PATCH /medicines/:id': {
    summary: "Edit or retire a clinic's own medicine (doctors and admins)",
    allow: TEAM,
    params: idParams,
    body: editMedicineInput,
    reply: medicineSchema,
  },
} as const satisfies EndpointTable;
