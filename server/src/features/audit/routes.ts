import {ROLES} from '../../../../contract/schemas/accounts';
import {savedViewsInput} from '../../../../contract/schemas/audit';
import {type Feature, route} from '../../shared/http/route';
import {reportSavedViews} from './reportSavedViews';

export const auditFeature: Feature = {
  routes: [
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
