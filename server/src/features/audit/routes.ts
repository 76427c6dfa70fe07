import {type Feature, route} from '../../shared/http/route';
import {listAuditedMembers} from './listAuditedMembers';
import {listAuditLog} from './listAuditLog';
import {reportSavedViews} from './reportSavedViews';

export const auditFeature: Feature = {
  routes: [
    route('GET /audit', (call, {query}) => listAuditLog(call, query)),
    route('GET /audit/members', listAuditedMembers),
    route('POST /audit/views', (call, {body}) => reportSavedViews(call, body.views)),
  ],
};
