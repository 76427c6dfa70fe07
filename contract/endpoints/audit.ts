import {ROLES, TEAM} from '../schemas/accounts';
import {auditedMemberSchema, auditEntrySchema, auditQuery, savedViewsInput} from '../schemas/audit';
import {pageOf} from '../schemas/common';
import type {EndpointTable} from './endpoint';

export const auditEndpoints = {
  'GET /audit': {
    summary: 'List the audit log, newest first',
    allow: TEAM,
    adminOnly: true,
    query: auditQuery,
    reply: pageOf(auditEntrySchema),
  },
  'GET /audit/members': {
    summary: 'List who the audit log can be filtered by',
    allow: TEAM,
    adminOnly: true,
    reply: pageOf(auditedMemberSchema),
  },
  'POST /audit/views': {
    summary: 'Report records that were opened from saved data',
    allow: ROLES,
    body: savedViewsInput,
  },
} as const satisfies EndpointTable;
