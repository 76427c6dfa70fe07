import {ROLES, TEAM} from '../schemas/accounts';
import {labKnowledgeSchema} from '../schemas/chartKnowledge';
import {idParams, pageOf} from '../schemas/common';
import {
  correctLabValueInput,
  labValueChangeSchema,
  labValueQuery,
  labValueSchema,
  recordLabValueInput,
  recordLabValuesInput,
} from '../schemas/labValues';
import type {EndpointTable} from './endpoint';

export const labValueEndpoints = {
  'GET /lab-tests': {
    summary: 'List the tests and panels that are known by name, with their units and usual ranges',
    allow: [...TEAM, 'centre'],
    reply: labKnowledgeSchema,
  },
  'POST /observations': {
    summary: 'Record a lab value from paper',
    allow: TEAM,
    body: recordLabValueInput,
    reply: labValueSchema,
    status: 201,
  },
  'POST /observations/batch': {
    summary: 'Record several lab values from one paper: all of them, or none',
    allow: TEAM,
    body: recordLabValuesInput,
    reply: pageOf(labValueSchema),
    status: 201,
  },
  'GET /observations': {
    summary: "List a patient's lab values, newest first; a centre gets only those that it sent",
    allow: ROLES,
    reads: 'labValue',
    query: labValueQuery,
    reply: pageOf(labValueSchema),
  },
  'GET /reports/:id/observations': {
    summary: "List a report's lab values, in the order in which they were sent",
    allow: ROLES,
    reads: 'labValue',
    params: idParams,
    reply: pageOf(labValueSchema),
  },
  'PATCH /observations/:id': {
    summary: 'Correct a lab value that the clinic typed',
    allow: TEAM,
    params: idParams,
    body: correctLabValueInput,
    reply: labValueSchema,
  },
  'GET /observations/:id/history': {
    summary: 'List the earlier versions of a corrected lab value, newest first',
    allow: TEAM,
    params: idParams,
    reply: pageOf(labValueChangeSchema),
  },
  'DELETE /observations/:id': {
    summary: 'Mark a lab value as entered in error. Only a doctor may mark one that a centre sent',
    allow: TEAM,
    params: idParams,
  },
} as const satisfies EndpointTable;
