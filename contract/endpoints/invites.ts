import {CLINICAL_ROLES, sessionSchema} from '../schemas/accounts';
import {idParams, pageOf, pageQuery} from '../schemas/common';
import {
  acceptInviteInput,
  inviteInput,
  invitePreviewSchema,
  inviteSchema,
  inviteTokenInput,
} from '../schemas/members';
import type {EndpointTable} from './endpoint';

export const inviteEndpoints = {
  'POST /invites': {
    summary: 'Invite someone by mail. Only a patient can be invited without the admin flag',
    allow: CLINICAL_ROLES,
    body: inviteInput,
    reply: inviteSchema,
    status: 201,
  },
  'GET /invites': {
    summary: 'List the invites that colleagues have not accepted yet',
    allow: CLINICAL_ROLES,
    adminOnly: true,
    query: pageQuery,
    reply: pageOf(inviteSchema),
  },
  'POST /invites/:id/resend': {
    summary: 'Replace an invite with a new one',
    allow: CLINICAL_ROLES,
    params: idParams,
    reply: inviteSchema,
  },
  'DELETE /invites/:id': {summary: 'Revoke an invite', allow: CLINICAL_ROLES, params: idParams},
  'POST /auth/invite/preview': {
    summary: 'See what an invite is for, without using it',
    allow: 'anyone',
    hasSecret: true,
    body: inviteTokenInput,
    reply: invitePreviewSchema,
  },
  'POST /auth/invite/accept': {
    summary: 'Accept an invite and sign in',
    allow: 'anyone',
    hasSecret: true,
    body: acceptInviteInput,
    reply: sessionSchema,
  },
} as const satisfies EndpointTable;
