import {CLINICAL_ROLES, sessionSchema} from '../../../../../contract/schemas/accounts';
import {idParams, pageOf, pageQuery} from '../../../../../contract/schemas/common';
import {
  acceptInviteInput,
  inviteInput,
  invitePreviewSchema,
  inviteSchema,
  inviteTokenInput,
} from '../../../../../contract/schemas/members';
import {route} from '../../../shared/http/route';
import {spendAddressTry} from '../limits';
import {acceptInvite, checkInvitePassword, previewInvite} from './acceptInvite';
import {createInvite, listInvites, resendInvite, revokeInvite} from './manageInvites';

export const inviteRoutes = [
  route({
    method: 'post',
    path: '/invites',
    summary: 'Invite someone by mail. Only a patient can be invited without the admin flag',
    allow: CLINICAL_ROLES,
    body: inviteInput,
    reply: inviteSchema,
    status: 201,
    handle: (call, {body}) => createInvite(call, body),
  }),
  route({
    method: 'get',
    path: '/invites',
    summary: 'List the invites that colleagues have not accepted yet',
    allow: CLINICAL_ROLES,
    adminOnly: true,
    query: pageQuery,
    reply: pageOf(inviteSchema),
    handle: (call, {query}) => listInvites(call, query),
  }),
  route({
    method: 'post',
    path: '/invites/:id/resend',
    summary: 'Replace an invite with a new one',
    allow: CLINICAL_ROLES,
    params: idParams,
    reply: inviteSchema,
    handle: (call, {params}) => resendInvite(call, params.id),
  }),
  route({
    method: 'delete',
    path: '/invites/:id',
    summary: 'Revoke an invite',
    allow: CLINICAL_ROLES,
    params: idParams,
    handle: (call, {params}) => revokeInvite(call, params.id),
  }),
  route({
    method: 'post',
    path: '/auth/invite/preview',
    summary: 'See what an invite is for, without using it',
    allow: 'anyone',
    holdsSecret: true,
    body: inviteTokenInput,
    reply: invitePreviewSchema,
    before: spendAddressTry,
    handle: (call, {body}) => previewInvite(call, body.token),
  }),
  route({
    method: 'post',
    path: '/auth/invite/accept',
    summary: 'Accept an invite and sign in',
    allow: 'anyone',
    holdsSecret: true,
    body: acceptInviteInput,
    reply: sessionSchema,
    before: (call, {body}) => checkInvitePassword(call, body),
    handle: (call, {body, before}) => acceptInvite(call, body, before),
  }),
];
