import * as z from 'zod';

import {codeInput, passwordInput, secondStepInput} from './signIn';

export const bothStepsInput = secondStepInput.pick({code: true}).extend({password: passwordInput});
export const confirmTotpInput = z.object({code: codeInput});
export const requireTwoStepInput = z.object({isRequired: z.boolean()});

export const totpSetupSchema = z.object({uri: z.string(), secret: z.string()});
export const confirmedTotpSchema = z.object({
  recoveryCodes: z.array(z.string()),
  unlockKey: z.string(),
});

export type BothStepsInput = z.infer<typeof bothStepsInput>;
export type TotpSetup = z.infer<typeof totpSetupSchema>;
export type ConfirmedTotp = z.infer<typeof confirmedTotpSchema>;
