import type {AuditedMember, AuditFilters, AuditLogEntry} from '../../../../contract/schemas/audit';
import type {Page} from '../../../../contract/schemas/common';
import {api, BY_CURSOR} from '../../cache/api';

export const {useAuditLogInfiniteQuery, useAuditedMembersQuery} = api.injectEndpoints({
  endpoints: build => ({
    auditLog: build.infiniteQuery<Page<AuditLogEntry>, AuditFilters, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({queryArg, pageParam: cursor}) => ({path: '/audit', params: {...queryArg, cursor}}),
      providesTags: ['Audit'],
      // No event announces a new entry, so the log is read afresh each time that it is opened.
      keepUnusedDataFor: 0,
      extraOptions: {isSaved: false},
    }),
    auditedMembers: build.query<Page<AuditedMember>, void>({
      query: () => '/audit/members',
      providesTags: ['Member', 'Clinic', 'Centre'],
    }),
  }),
});
