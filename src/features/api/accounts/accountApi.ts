import type {Member} from '../../../../contract/schemas/accounts';
import type {ProfileInput} from '../../../../contract/schemas/members';
import {toRequest} from '../../http/request';
import {definePending} from '../../outbox/definePending';
import {defineWrite} from '../../outbox/defineWrite';
import {defineSubject} from '../../subjects/defineSubject';
import {AT_START, keepLive} from '../../subjects/offlineRead';

export const changeProfile = defineWrite('changeProfile', (input: ProfileInput) => ({
  ...toRequest('PATCH /me', input),
  refreshes: ['Clinic'],
  title: {key: 'accounts:writes.profile'},
}));

export const accountApi = defineSubject({
  tag: 'Session',
  events: ['clinic.changed', 'centre.changed', 'account.changed', 'patient.edited'],
  polling: 'slow',
  reads: ({read, pagedRead}) => ({
    session: read('GET /auth/session', {
      tags: ['Session', 'Clinic', 'Centre'],
      isSaved: false,
      // The key must stay out of the store.
      transformResponse: details => ({...details, dataKey: null}),
      onReply: (details, {session}) => session.update(details),
    }),
    account: read('GET /me/account'),
    openSessions: pagedRead('GET /me/sessions'),
    signInOptions: read('GET /auth/options', {isPublic: true}),
    invitePreview: read('POST /auth/invite/preview', {isPublic: true}),
  }),
  offline: ({session}) => {
    const reads = [keepLive(session, undefined)];
    // The desk may have unlinked the record that is open.
    const patient = [keepLive(session, undefined, AT_START)];
    return {doctor: reads, staff: reads, patient, centre: reads};
  },
  pending: definePending<Member>(({update}) => [update(changeProfile, ({input}) => input)]),
});

export const {
  useSessionQuery,
  useAccountQuery,
  useOpenSessionsInfiniteQuery,
  useSignInOptionsQuery,
  useInvitePreviewQuery,
} = accountApi;
