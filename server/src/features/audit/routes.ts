import {ROLES, TEAM} from '../../../../contract/schemas/accounts';
import {
  auditedMemberSchema,
  auditEntrySchema,
  auditQuery,
  savedViewsInput,
} from '../../../../contract/schemas/audit';
import {pageOf} from '../../../../contract/schemas/common';
import {type Feature, route} from '../../shared/http/route';
import {listAuditedMembers} from './listAuditedMembers';
import {listAuditLog} from './listAuditLog';
import {reportSavedViews} from './reportSavedViews';

export const auditFeature: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/audit',
      summary: 'List the audit log, newest first',
      allow: TEAM,
      adminOnly: true,
      query: auditQuery,
      reply: pageOf(auditEntrySchema),
      handle: (call, {query}) => listAuditLog(call, query),
    }),
    route({
      method: 'get',
      path: '/audit/members',
      summary: 'List who the audit log can be filtered by',
      allow: TEAM,
      adminOnly: true,
      reply: pageOf(auditedMemberSchema),
      handle: listAuditedMembers,
    }),
    route({
      method: 'post',
      path: '/audit/views',
      summary: 'Report records that were opened from saved data',
      allow: ROLES,
      body: savedViewsInput,
      handle: (call, {body}) => reportSavedViews(call, body.views),
    }),
  ],
};
