import {PAGE_LIMIT} from '../../../../contract/pageLimits';
import {defineSubject} from '../../subjects/defineSubject';

const FULL_PAGES = {input: {limit: PAGE_LIMIT}, tags: ['Member', 'Clinic', 'Centre']} as const;

export const membersApi = defineSubject({
  tag: 'Member',
  events: ['clinic.changed', 'centre.changed'],
  polling: 'slow',
  reads: ({read, pagedRead}) => ({
    colleagues: pagedRead('GET /members', FULL_PAGES),
    invites: read('GET /invites', FULL_PAGES),
    patientAccess: read('GET /patients/:id/access', {tags: ['Member', 'Patient']}),
  }),
  offline: null,
  pending: null,
});

export const {useColleaguesInfiniteQuery, useInvitesQuery, usePatientAccessQuery} = membersApi;
