import {eq} from 'drizzle-orm';

import {sessionDetailsSchema, sessionSchema} from '../../../../../contract/schemas/accounts';
import {idParams, pageOf, pageQuery} from '../../../../../contract/schemas/common';
import {accountSchema, openSessionSchema} from '../../../../../contract/schemas/members';
import {signInOptionsSchema, switchInput} from '../../../../../contract/schemas/signIn';
import {endSessions} from '../../../shared/access/sessions';
import {sessions} from '../../../shared/access/tables';
import {route} from '../../../shared/http/route';
import {confirmOwnPassword} from '../passwords/checkPassword';
import {endOtherSessions, endOwnSession, listOwnSessions, readAccount} from './ownSessions';
import {readSession} from './startSession';
import {switchMember} from './switchMember';

export const sessionRoutes = [
  route({
    method: 'get',
    path: '/auth/options',
    summary: 'See which ways in this server offers',
    allow: 'anyone',
    reply: signInOptionsSchema,
    handle: ({services}) => ({isSignUpOpen: services.isSignUpOpen, hasSms: services.sms !== null}),
  }),
  route({
    method: 'get',
    path: '/auth/session',
    summary: 'Read your session as it is now',
    allow: 'signedIn',
    reply: sessionDetailsSchema,
    handle: readSession,
  }),
  route({
    method: 'post',
    path: '/auth/switch',
    summary: 'Carry on as another of your Members',
    allow: 'signedIn',
    holdsSecret: true,
    body: switchInput,
    reply: sessionSchema,
    before: async (call, {body}) => body.password && confirmOwnPassword(call, body.password),
    handle: (call, {body, before}) => switchMember(call, body.memberId, Boolean(before)),
  }),
  route({
    method: 'post',
    path: '/auth/activity',
    summary: 'Say that the user is still there',
    allow: 'signedIn',
    // Every write extends the session, and this one has nothing else to do.
    handle: () => {},
  }),
  route({
    method: 'post',
    path: '/auth/logout',
    summary: 'Sign out',
    allow: 'signedIn',
    handle: call => endSessions(call, eq(sessions.id, call.actor.sessionId)),
  }),
  route({
    method: 'get',
    path: '/me/account',
    summary: 'Read the e-mail and phone that you sign in with',
    allow: 'signedIn',
    reply: accountSchema,
    handle: readAccount,
  }),
  route({
    method: 'get',
    path: '/me/sessions',
    summary: 'List your open sessions',
    allow: 'signedIn',
    query: pageQuery,
    reply: pageOf(openSessionSchema),
    handle: (call, {query}) => listOwnSessions(call, query),
  }),
  route({
    method: 'delete',
    path: '/me/sessions',
    summary: 'End all your other sessions',
    allow: 'signedIn',
    handle: endOtherSessions,
  }),
  route({
    method: 'delete',
    path: '/me/sessions/:id',
    summary: 'End one of your sessions',
    allow: 'signedIn',
    params: idParams,
    handle: (call, {params}) => endOwnSession(call, params.id),
  }),
];
