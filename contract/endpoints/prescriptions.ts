import {ROLES} from '../schemas/accounts';
import {idParams, pageOf} from '../schemas/common';
import {inboxPrescriptionQuery, inboxPrescriptionSchema} from '../schemas/pharmacyInbox';
import {
  changePrescriptionInput,
  handoverInput,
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
  'GET /inbox/prescriptions': {
    summary: "List a pharmacy's prescriptions without their clinical content",
    allow: ['centre'],
    query: inboxPrescriptionQuery,
    reply: pageOf(inboxPrescriptionSchema),
  },
  'GET /prescriptions/:id': {
    summary: 'Read a prescription',
    allow: ROLES,
    params: idParams,
    reply: prescriptionSchema,
  },
  'PATCH /prescriptions/:id': {
    summary: 'Cancel (a doctor), or dispense and mark items supplied or not (its pharmacy)',
    allow: ['doctor', 'centre'],
    params: idParams,
    body: changePrescriptionInput,
    reply: prescriptionSchema,
  },
  'POST /prescriptions/:id/handovers': {
    summary: 'Record medicines that were handed over while the server could not be asked',
    allow: ['centre'],
    params: idParams,
    body: handoverInput,
    reply: prescriptionSchema,
  },
  'DELETE /prescriptions/:id': {
    summary: 'Discard your own draft',
    allow: ['doctor'],
    params: idParams,
  },
  'GET /prescriptions/:id/pdf': {
    summary: "Get the pharmacy's copy of a finalised prescription as a PDF",
    allow: ROLES,
    params: idParams,
    reply: 'application/pdf',
  },
} as const satisfies EndpointTable;
