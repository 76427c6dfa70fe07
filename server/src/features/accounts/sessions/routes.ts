import {route} from '../../../shared/http/route';
import {confirmOwnPassword} from '../passwords/checkPassword';
import {checkSecondStep} from '../twoStep/checkSecondStep';
import {
  endOtherSessions,
  endOwnSession,
  listOwnSessions,
  readAccount,
  signOut,
} from './ownSessions';
import {readSession} from './startSession';
import {switchMember} from './switchMember';

export const sessionRoutes = [
  route('GET /auth/options', ({services}) => ({
    isSignUpOpen: services.isSignUpOpen,
    hasSms: services.sms !== null,
  })),
  route('GET /auth/session', readSession),
  route('POST /auth/switch', {
    before: async (call, {body}) =>
      body.password
        ? checkSecondStep(call, await confirmOwnPassword(call, body.password), body)
        : undefined,
    handle: (call, {body, before}) => switchMember(call, body.memberId, before),
  }),
  // Every write extends the session, and this one has nothing else to do.
  route('POST /auth/activity', () => {}),
  route('POST /auth/logout', signOut),
  route('GET /me/account', readAccount),
  route('GET /me/sessions', (call, {query}) => listOwnSessions(call, query)),
  route('DELETE /me/sessions', endOtherSessions),
  route('DELETE /me/sessions/:id', (call, {params}) => endOwnSession(call, params.id)),
];
