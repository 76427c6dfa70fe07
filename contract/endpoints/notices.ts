import {ROLES} from '../schemas/accounts';
import {pageQuery} from '../schemas/common';
import {noticePageSchema, readNoticesInput} from '../schemas/notices';
import type {EndpointTable} from './endpoint';

export const noticeEndpoints = {
  'GET /notices': {
    summary: 'List your notices, newest first',
    allow: ROLES,
    query: pageQuery,
    reply: noticePageSchema,
  },
  'POST /notices/read': {
    summary: 'Mark your notices as read',
    allow: ROLES,
    body: readNoticesInput,
  },
} as const satisfies EndpointTable;
