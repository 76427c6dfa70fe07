import type {Session} from '../../../../contract/schemas/accounts';
import type {NewClinicInput} from '../../../../contract/schemas/clinicSettings';
import type {AcceptInviteInput, InvitePreview} from '../../../../contract/schemas/members';
import type {
  CodeRequestInput,
  CodeSignInInput,
  ForgotPasswordInput,
  LoginInput,
  ResetPasswordInput,
  ResetSession,
  SignInOptions,
} from '../../../../contract/schemas/signIn';
import {api} from '../../cache/api';

const asVisitor = (path: string) => ({
  query: (body: object) => ({method: 'POST', path, body, isPublic: true}) as const,
});

export const signInApi = api.injectEndpoints({
  endpoints: build => ({
    signInOptions: build.query<SignInOptions, void>({
      query: () => ({path: '/auth/options', isPublic: true}),
      extraOptions: {isSaved: false},
    }),
    invitePreview: build.query<InvitePreview, {token: string}>(asVisitor('/auth/invite/preview')),
    acceptInvite: build.mutation<Session, AcceptInviteInput>(asVisitor('/auth/invite/accept')),
    login: build.mutation<Session, LoginInput>(asVisitor('/auth/login')),
    requestCode: build.mutation<void, CodeRequestInput>(asVisitor('/auth/otp/request')),
    signInByCode: build.mutation<Session, CodeSignInInput>(asVisitor('/auth/otp/verify')),
    forgotPassword: build.mutation<void, ForgotPasswordInput>(asVisitor('/auth/password/forgot')),
    resetPassword: build.mutation<ResetSession, ResetPasswordInput>(
      asVisitor('/auth/password/reset'),
    ),
    createClinic: build.mutation<void, NewClinicInput>(asVisitor('/clinics')),
  }),
});

export const {useSignInOptionsQuery, useInvitePreviewQuery} = signInApi;
