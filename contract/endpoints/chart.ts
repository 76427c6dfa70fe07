import {TEAM} from '../schemas/accounts';
import {
  addConditionInput,
  addFromElsewhereInput,
  changeConditionInput,
  chartQuery,
  conditionChangeSchema,
  conditionQuery,
  conditionSchema,
  currentMedicineSchema,
  medicineFromElsewhereSchema,
  medicineStopSchema,
  patientChartSchema,
  stopMedicineInput,
} from '../schemas/chart';
import {idParams, pageOf} from '../schemas/common';
import type {EndpointTable} from './endpoint';

export const chartEndpoints = {
  'GET /chart': {
    summary: "Get what a device needs of a patient's chart to run the safety checks itself",
    allow: TEAM,
    reads: 'chart',
    query: chartQuery,
    reply: patientChartSchema,
  },
  'GET /conditions': {
    summary: "List a patient's conditions of every status, newest first",
    allow: TEAM,
    reads: 'chart',
    query: conditionQuery,
    reply: pageOf(conditionSchema),
  },
  'POST /conditions': {
    summary: 'Record a condition',
    allow: TEAM,
    body: addConditionInput,
    reply: conditionSchema,
    status: 201,
  },
  'PATCH /conditions/:id': {
    summary: 'Resolve a condition, mark it as entered in error, or make it active again',
    allow: TEAM,
    params: idParams,
    body: changeConditionInput,
    reply: conditionSchema,
  },
  'GET /conditions/:id/history': {
    summary: 'List each status that a condition has had, newest first',
    allow: TEAM,
    params: idParams,
    reply: pageOf(conditionChangeSchema),
  },
  'GET /patients/:id/medicines': {
    summary: 'List what a patient takes now, newest first',
    allow: TEAM,
    params: idParams,
    reply: pageOf(currentMedicineSchema),
  },
  'POST /patients/:id/medicines': {
    summary: 'Record a medicine that a patient takes from elsewhere',
    allow: TEAM,
    params: idParams,
    body: addFromElsewhereInput,
    reply: medicineFromElsewhereSchema,
    status: 201,
  },
  'POST /patients/:id/medicines/stop': {
    summary: 'Stop a medicine that a patient takes',
    allow: ['doctor'],
    params: idParams,
    body: stopMedicineInput,
    reply: medicineStopSchema,
  },
} as const satisfies EndpointTable;
