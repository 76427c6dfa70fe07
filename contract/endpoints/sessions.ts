import {sessionDetailsSchema, sessionSchema} from '../schemas/accounts';
import {idParams, pageOf, pageQuery} from '../schemas/common';
import {accountSchema, openSessionSchema} from '../schemas/members';
import {signInOptionsSchema, switchInput} from '../schemas/signIn';
import type {EndpointTable} from './endpoint';

export const sessionEndpoints = {
  'GET /auth/options': {
    summary: 'See which ways in this server offers',
    allow: 'anyone',
    reply: signInOptionsSchema,
  },
  'GET /auth/session': {
    summary: 'Read your session as it is now',
    allow: 'signedIn',
    reply: sessionDetailsSchema,
  },
  'POST /auth/switch': {
    summary: 'Carry on as another of your Members',
    allow: 'signedIn',
    hasSecret: true,
    body: switchInput,
    reply: sessionSchema,
  },
  'POST /auth/activity': {summary: 'Say that the user is still there', allow: 'signedIn'},
  'POST /auth/logout': {summary: 'Sign out', allow: 'signedIn'},
  'GET /me/account': {
    summary: 'Read the e-mail and phone that you sign in with',
    allow: 'signedIn',
    reply: accountSchema,
  },
  'GET /me/sessions': {
    summary: 'List your open sessions',
    allow: 'signedIn',
    query: pageQuery,
    reply: pageOf(openSessionSchema),
  },
  'DELETE /me/sessions': {summary: 'End all your other sessions', allow: 'signedIn'},
  'DELETE /me/sessions/:id': {
    summary: 'End one of your sessions',
    allow: 'signedIn',
    params: idParams,
  },
} as const satisfies EndpointTable;
