import {ROLES} from '../../../../contract/schemas/accounts';
import {pageQuery} from '../../../../contract/schemas/common';
import {noticePageSchema, readNoticesInput} from '../../../../contract/schemas/notices';
import {type Feature, route} from '../../shared/http/route';
import {clearOldNotices} from './clearOldNotices';
import {listNotices} from './listNotices';
import {readNotices} from './readNotices';
import {sendPatientText} from './textPatient';

export const noticesFeature: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/notices',
      summary: 'List your notices, newest first',
      allow: ROLES,
      query: pageQuery,
      reply: noticePageSchema,
      handle: (call, {query}) => listNotices(call, query),
    }),
    route({
      method: 'post',
      path: '/notices/read',
      summary: 'Mark your notices as read',
      allow: ROLES,
      body: readNoticesInput,
      handle: (call, {body}) => readNotices(call, body.ids),
    }),
  ],
  jobs: [sendPatientText],
  sweeps: [clearOldNotices],
};
