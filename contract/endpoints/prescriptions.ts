import {ROLES} from '../schemas/accounts';
import {idParams, pageOf} from '../schemas/common';
import {
  changePrescriptionInput,
  prescriptionQuery,
  prescriptionSchema,
  savePrescriptionInput,
} from '../schemas/prescriptions';
import type {EndpointTable} from './endpoint';

export const prescriptionEndpoints = {
  'POST /prescriptions': {
    summary: 'Save a draft, or finalise it once every warning is confirmed',
    allow: ['doctor'],
    body: savePrescriptionInput,
    reply: prescriptionSchema,
    status: 201,
  },
  'GET /prescriptions': {
    summary: "List finalised prescriptions, newest first, or a doctor's own drafts",
    allow: ROLES,
    query: prescriptionQuery,
    reply: pageOf(prescriptionSchema),
  },
  'GET /prescriptions/:id': {
    summary: 'Read a prescription',
    allow: ROLES,
    params: idParams,
    reply: prescriptionSchema,
  },
  'PATCH /prescriptions/:id': {
    summary: 'Cancel (a doctor), or dispense and mark items not supplied (its pharmacy)',
    allow: ['doctor', 'centre'],
    params: idParams,
    body: changePrescriptionInput,
    reply: prescriptionSchema,
  },
  'DELETE /prescriptions/:id': {
    summary: 'Discard your own draft',
    allow: ['doctor'],
    params: idParams,
  },
  'GET /prescriptions/:id/pdf': {
    summary: 'Get a finalised prescription as a PDF',
    allow: ROLES,
    params: idParams,
    reply: 'application/pdf',
  },
} as const satisfies EndpointTable;
