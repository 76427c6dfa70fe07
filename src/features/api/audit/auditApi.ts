import {defineSubject} from '../../subjects/defineSubject';

export const auditApi = defineSubject({
  tag: 'Audit',
  events: [],
  polling: 'slow',
  reads: ({read, pagedRead}) => ({
    // No event announces a new entry, so the log is fetched each time that it is opened.
    auditLog: pagedRead('GET /audit', {keepUnusedDataFor: 0, isSaved: false}),
    auditedMembers: read('GET /audit/members', {tags: ['Member', 'Clinic', 'Centre']}),
  }),
  offline: null,
  pending: null,
});

export const {useAuditLogInfiniteQuery, useAuditedMembersQuery} = auditApi;
