import type {
  Centre,
  CentreList,
  InviteCentreInput,
  LinkCode,
} from '../../../../contract/schemas/centres';
import {api} from '../../cache/api';

export const centresApi = api.injectEndpoints({
  endpoints: build => ({
    centres: build.query<CentreList, void>({query: () => '/centres', providesTags: ['Centre']}),
    inviteCentre: build.mutation<Centre, InviteCentreInput>({
      query: body => ({method: 'POST', path: '/centres', body}),
      invalidatesTags: ['Centre', 'Clinic'],
    }),
    inviteCentreAgain: build.mutation<void, {id: string; email: string}>({
      query: ({id, ...body}) => ({method: 'POST', path: `/centres/${id}/invite`, body}),
      invalidatesTags: ['Centre'],
    }),
    makeLinkCode: build.mutation<LinkCode, void>({
      query: () => ({method: 'POST', path: '/centres/codes'}),
    }),
    linkClinic: build.mutation<Centre, string>({
      query: code => ({method: 'POST', path: '/centres/link', body: {code}}),
      invalidatesTags: ['Centre'],
    }),
    unlinkCentre: build.mutation<void, string>({
      query: id => ({method: 'DELETE', path: `/centres/${id}`}),
      invalidatesTags: ['Centre', 'Order', 'Session'],
    }),
  }),
});

export const {
  useCentresQuery,
  useInviteCentreMutation,
  useInviteCentreAgainMutation,
  useMakeLinkCodeMutation,
  useLinkClinicMutation,
  useUnlinkCentreMutation,
} = centresApi;
