import {route} from '../../../shared/http/route';
import {spendAddressTry} from '../limits';
import {acceptInvite, checkInvitePassword, previewInvite} from './acceptInvite';
import {createInvite, listInvites, resendInvite, revokeInvite} from './manageInvites';

export const inviteRoutes = [
  route('POST /invites', (call, {body}) => createInvite(call, body)),
  route('GET /invites', (call, {query}) => listInvites(call, query)),
  route('POST /invites/:id/resend', (call, {params}) => resendInvite(call, params.id)),
  route('DELETE /invites/:id', (call, {params}) => revokeInvite(call, params.id)),
  route('POST /auth/invite/preview', {
    before: spendAddressTry,
    handle: (call, {body}) => previewInvite(call, body.token),
  }),
  route('POST /auth/invite/accept', {
    before: (call, {body}) => checkInvitePassword(call, body),
    handle: (call, {body, before}) => acceptInvite(call, body, before),
  }),
];
