import {PAGE_LIMIT, type Page} from '../../../../contract/schemas/common';
import type {
  AccessChangeInput,
  Colleague,
  DeskCode,
  Invite,
  InviteInput,
  PatientAccess,
} from '../../../../contract/schemas/members';
import {BY_CURSOR, api} from '../../cache/api';
import {readTags} from '../../cache/tags';

export const membersApi = api.injectEndpoints({
  endpoints: build => ({
    colleagues: build.infiniteQuery<Page<Colleague>, void, string | null>({
      query: ({pageParam}) => ({path: '/members', params: {cursor: pageParam, limit: PAGE_LIMIT}}),
      infiniteQueryOptions: BY_CURSOR,
      providesTags: ['Member', 'Clinic', 'Centre'],
    }),
    invites: build.query<Page<Invite>, void>({
      query: () => ({path: '/invites', params: {limit: PAGE_LIMIT}}),
      providesTags: ['Invite', 'Clinic', 'Centre'],
    }),
    changeAccess: build.mutation<Colleague, AccessChangeInput & {id: string}>({
      query: ({id, ...body}) => ({method: 'PATCH', path: `/members/${id}`, body}),
      invalidatesTags: ['Clinic'],
    }),
    sendInvite: build.mutation<Invite, InviteInput>({
      query: body => ({method: 'POST', path: '/invites', body}),
      invalidatesTags: ['Invite'],
    }),
    resendInvite: build.mutation<Invite, string>({
      query: id => ({method: 'POST', path: `/invites/${id}/resend`}),
      invalidatesTags: ['Invite'],
    }),
    revokeInvite: build.mutation<void, string>({
      query: id => ({method: 'DELETE', path: `/invites/${id}`}),
      invalidatesTags: ['Invite'],
    }),
    patientAccess: build.query<PatientAccess, string>({
      query: patientId => `/patients/${patientId}/access`,
      providesTags: (_access, _error, patientId) => [
        'PatientLink',
        'Invite',
        ...readTags('Patient', patientId),
      ],
    }),
    issueDeskCode: build.mutation<DeskCode, string>({
      query: patientId => ({method: 'POST', path: `/patients/${patientId}/access/code`}),
    }),
    unlinkSignIn: build.mutation<void, {patientId: string; id: string}>({
      query: ({patientId, id}) => ({method: 'DELETE', path: `/patients/${patientId}/access/${id}`}),
      invalidatesTags: ['PatientLink'],
    }),
  }),
});

export const {useColleaguesInfiniteQuery, useInvitesQuery, usePatientAccessQuery} = membersApi;
