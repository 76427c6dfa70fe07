import {TEAM} from '../schemas/accounts';
import {idParams, pageOf} from '../schemas/common';
import {adviceLinesInput, groupSchema, habitsSchema, saveGroupInput} from '../schemas/groups';
import {typedDirectionsInput} from '../schemas/prescriptions';
import type {EndpointTable} from './endpoint';

export const groupEndpoints = {
  'GET /groups': {
    summary: "List your own medicine groups and the clinic's shared ones",
    allow: TEAM,
    reply: pageOf(groupSchema),
  },
  'POST /groups': {
    summary: 'Create or replace a medicine group (a shared one needs the admin flag)',
    allow: TEAM,
    body: saveGroupInput,
    reply: groupSchema,
    status: 201,
  },
  'DELETE /groups/:id': {summary: 'Delete a medicine group', allow: TEAM, params: idParams},
  'GET /habits': {
    summary: 'Read your frequent medicines, own defaults, usual diagnoses and saved advice',
    allow: ['doctor'],
    reply: habitsSchema,
  },
  'POST /habits/advice': {
    summary: 'Add to your saved lines of advice, or remove some',
    allow: ['doctor'],
    body: adviceLinesInput,
  },
  'PUT /habits/defaults/:id': {
    summary: 'Set your own default directions for a medicine',
    allow: ['doctor'],
    params: idParams,
    body: typedDirectionsInput,
  },
  'DELETE /habits/defaults/:id': {
    summary: 'Forget your own default directions for a medicine',
    allow: ['doctor'],
    params: idParams,
  },
} as const satisfies EndpointTable;
