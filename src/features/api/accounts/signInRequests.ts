import {defineRequest} from '../../cache/useRequest';

export const signInRequests = {
  acceptInvite: defineRequest('POST /auth/invite/accept', {isPublic: true}),
  login: defineRequest('POST /auth/login', {isPublic: true}),
  requestCode: defineRequest('POST /auth/otp/request', {isPublic: true}),
  signInByCode: defineRequest('POST /auth/otp/verify', {isPublic: true}),
  forgotPassword: defineRequest('POST /auth/password/forgot', {isPublic: true}),
  resetPassword: defineRequest('POST /auth/password/reset', {isPublic: true}),
  createClinic: defineRequest('POST /clinics', {isPublic: true}),
};
