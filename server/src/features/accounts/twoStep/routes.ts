import type {BothStepsInput} from '../../../../../contract/schemas/twoStep';
import type {SignedInCall} from '../../../shared/http/call';
import {route} from '../../../shared/http/route';
import {confirmOwnPassword} from '../passwords/checkPassword';
import {checkSecondStep, countTwoStepTry} from './checkSecondStep';
import {refuseIfRequired, removeOwnTotp, resetColleagueTotp} from './removeTotp';
import {requireTwoStep} from './requireTwoStep';
import {confirmTotp, startTotp} from './setUpTotp';

const confirmBothSteps = async (call: SignedInCall, {body}: {body: BothStepsInput}) =>
  checkSecondStep(call, await confirmOwnPassword(call, body.password), body);

export const twoStepRoutes = [
  route('POST /me/totp', {
    before: confirmBothSteps,
    handle: (call, {before}) => startTotp(call, before),
  }),
  route('POST /me/totp/confirm', {
    before: call => countTwoStepTry(call, call.actor.userId),
    handle: (call, {body}) => confirmTotp(call, body.code),
  }),
  route('POST /me/totp/remove', {
    before: async (call, input) => {
      // Ahead of the code, so that the refusal uses none up.
      await refuseIfRequired(call);
      await confirmBothSteps(call, input);
    },
    handle: removeOwnTotp,
  }),
  route('DELETE /members/:id/totp', (call, {params}) => resetColleagueTotp(call, params.id)),
  route('PUT /clinic/two-step', (call, {body}) => requireTwoStep(call, body.isRequired)),
];
