import {CLINICAL_ROLES, TEAM} from '../schemas/accounts';
import {idParams} from '../schemas/common';
import {
  confirmedTotpSchema,
  confirmTotpInput,
  requireTwoStepInput,
  totpSetupSchema,
  bothStepsInput,
} from '../schemas/twoStep';
import type {EndpointTable} from './endpoint';

export const twoStepEndpoints = {
  'POST /me/totp': {
    summary: 'Start to set up an authenticator app, or to replace yours',
    allow: 'signedIn',
    hasSecret: true,
    body: bothStepsInput,
    reply: totpSetupSchema,
  },
  'POST /me/totp/confirm': {
    summary: 'Turn two-step sign-in on with a first code, and end your other sessions',
    allow: 'signedIn',
    hasSecret: true,
    body: confirmTotpInput,
    reply: confirmedTotpSchema,
  },
  'POST /me/totp/remove': {
    summary: 'Turn your two-step sign-in off',
    allow: 'signedIn',
    hasSecret: true,
    body: bothStepsInput,
  },
  'DELETE /members/:id/totp': {
    summary: "Reset a colleague's two-step sign-in, and end their sessions",
    allow: CLINICAL_ROLES,
    adminOnly: true,
    params: idParams,
  },
  'PUT /clinic/two-step': {
    summary: 'Say whether doctors and staff must use two-step sign-in',
    allow: TEAM,
    adminOnly: true,
    body: requireTwoStepInput,
  },
} as const satisfies EndpointTable;
