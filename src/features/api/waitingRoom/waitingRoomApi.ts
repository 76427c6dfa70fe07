import type {Page} from '../../../../contract/schemas/common';
import type {DisplayLink, Lobby, TokenPage} from '../../../../contract/schemas/lobby';
import type {WaitEntry} from '../../../../contract/schemas/queue';
import {api} from '../../cache/api';

export const linkPath = (kind: 'tokens' | 'displays', key: string) =>
  `/${kind}/${encodeURIComponent(key)}`;

export const waitingRoomApi = api.injectEndpoints({
  endpoints: build => ({
    waitingRoom: build.query<Lobby, void>({query: () => '/lobby', providesTags: ['Queue']}),
    ownEntries: build.query<Page<WaitEntry>, void>({
      query: () => '/queue',
      providesTags: ['Queue'],
    }),
    tokenPage: build.query<TokenPage, string>({
      query: key => ({path: linkPath('tokens', key), isPublic: true}),
    }),
    display: build.query<Lobby, string>({
      query: key => ({path: linkPath('displays', key), isPublic: true}),
    }),
    displayLinks: build.query<Page<DisplayLink>, void>({
      query: () => '/display-links',
      providesTags: ['DisplayLink'],
    }),
    createDisplayLink: build.mutation<DisplayLink, string>({
      query: name => ({path: '/display-links', method: 'POST', body: {name}}),
      invalidatesTags: ['DisplayLink'],
    }),
    revokeDisplayLink: build.mutation<void, string>({
      query: id => ({path: `/display-links/${id}`, method: 'DELETE'}),
      invalidatesTags: ['DisplayLink'],
    }),
  }),
});

export const {
  useWaitingRoomQuery,
  useOwnEntriesQuery,
  useTokenPageQuery,
  useDisplayQuery,
  useDisplayLinksQuery,
  useCreateDisplayLinkMutation,
  useRevokeDisplayLinkMutation,
} = waitingRoomApi;
