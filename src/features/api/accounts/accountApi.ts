import type {Session, SessionDetails} from '../../../../contract/schemas/accounts';
import type {Page} from '../../../../contract/schemas/common';
import type {Account, OpenSession} from '../../../../contract/schemas/members';
import type {
  ChangePasswordInput,
  CodeAnswerInput,
  LinkInput,
  OwnPhoneInput,
  SwitchInput,
} from '../../../../contract/schemas/signIn';
import type {Services} from '../../redux/services';
import type {ShownSession} from '../../session/sessionSlice';
import {BY_CURSOR, api} from '../../cache/api';

const post = (path: string) => (body: object) => ({method: 'POST', path, body}) as const;

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    /** Keeps the saved session's member and clinic current. */
    session: build.query<ShownSession, void>({
      query: () => '/auth/session',
      extraOptions: {isSaved: false},
      providesTags: ['Session', 'Clinic', 'Centre'],
      transformResponse: ({member, memberships, clinic}: SessionDetails) => ({
        member,
        memberships,
        clinic,
      }),
      onQueryStarted: async (_nothing, {queryFulfilled, extra}) => {
        const reply = await queryFulfilled.catch(() => null);
        if (reply) {
          (extra as Services).session.update(reply.data);
        }
      },
    }),
    account: build.query<Account, void>({query: () => '/me/account', providesTags: ['Session']}),
    openSessions: build.infiniteQuery<Page<OpenSession>, void, string | null>({
      query: ({pageParam}) => ({path: '/me/sessions', params: {cursor: pageParam}}),
      infiniteQueryOptions: BY_CURSOR,
      providesTags: ['Session'],
    }),
    endSession: build.mutation<void, string>({
      query: id => ({method: 'DELETE', path: `/me/sessions/${id}`}),
      invalidatesTags: ['Session'],
    }),
    endOtherSessions: build.mutation<void, void>({
      query: () => ({method: 'DELETE', path: '/me/sessions'}),
      invalidatesTags: ['Session'],
    }),
    linkRecord: build.mutation<Session, LinkInput>({query: post('/auth/link')}),
    switchMember: build.mutation<Session, SwitchInput>({query: post('/auth/switch')}),
    changePassword: build.mutation<void, ChangePasswordInput>({
      query: post('/auth/password/change'),
      invalidatesTags: ['Session'],
    }),
    requestOwnCode: build.mutation<void, OwnPhoneInput>({query: post('/me/phone/request')}),
    verifyOwnPhone: build.mutation<Account, CodeAnswerInput>({
      query: post('/me/phone/verify'),
      invalidatesTags: ['Session'],
    }),
    removeOwnPhone: build.mutation<void, {password: string}>({
      query: post('/me/phone/remove'),
      invalidatesTags: ['Session'],
    }),
  }),
});

export const {useSessionQuery, useAccountQuery, useOpenSessionsInfiniteQuery} = accountApi;
