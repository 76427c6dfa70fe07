import * as z from 'zod';

import {problem} from '../problems/problems';
import {toAsciiDigits} from '../rules/toAsciiDigits';
import {sessionSchema} from './accounts';
import {dateInput, emailInput, idInput, requiredTextInput} from './common';
import {LANGUAGES} from './languages';

export const CODE_DIGIT_COUNT = 6;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
const MAX_TYPED_CODE_LENGTH = 40;
const MIN_PHONE_DIGITS = 6;

export const passwordInput = z.string().min(1).max(MAX_PASSWORD_LENGTH).normalize('NFKC');
export const newPasswordInput = passwordInput.min(MIN_PASSWORD_LENGTH);
export const linkTokenInput = requiredTextInput(200);

const typedCodeInput = z.string().overwrite(text => toAsciiDigits(text).replace(/[\s-]/g, ''));
export const codeInput = typedCodeInput.regex(
  new RegExp(`^\\d{${CODE_DIGIT_COUNT}}$`),
  problem('code_format'),
);

/** As typed. Only the server knows which countries a number without its code may be from. */
const typedPhoneInput = requiredTextInput(40).refine(
  text => (text.match(/\p{Nd}/gu)?.length ?? 0) >= MIN_PHONE_DIGITS,
  problem('phone_invalid'),
);

/** Needed only where two-step sign-in is on. */
export const secondStepInput = z.object({
  /** From the authenticator app, or a recovery code. */
  code: typedCodeInput.max(MAX_TYPED_CODE_LENGTH).optional(),
  /** From an earlier session, in place of a code. */
  unlockKey: linkTokenInput.optional(),
});

/** `memberId` asks for one of the user's Members, as when a locked screen is opened again. */
export const loginInput = secondStepInput.extend({
  email: emailInput,
  password: passwordInput,
  memberId: idInput.optional(),
});
/** `language` is that of the text. */
export const codeRequestInput = z.object({
  phone: typedPhoneInput,
  language: z.enum(LANGUAGES).optional(),
});
export const codeAnswerInput = z.object({phone: typedPhoneInput, code: codeInput});
export const codeSignInInput = codeAnswerInput.extend({memberId: idInput.optional()});
export const ownPhoneInput = codeRequestInput.extend({password: passwordInput});
export const switchInput = secondStepInput.extend({
  memberId: idInput,
  password: passwordInput.optional(),
});
export const forgotPasswordInput = z.object({email: emailInput});
export const resetPasswordInput = secondStepInput
  .pick({code: true})
  .extend({token: linkTokenInput, password: newPasswordInput});
export const changePasswordInput = z.object({
  currentPassword: passwordInput,
  password: newPasswordInput,
});

export const linkInput = z
  .object({dob: dateInput.optional(), code: codeInput.optional()})
  .refine(({dob, code}) => !dob !== !code, problem('link_proof_missing'));

/** A reset link does not name its address, and the lock screen offers it again. */
export const resetSessionSchema = sessionSchema.extend({email: z.string()});

export const signInOptionsSchema = z.object({isSignUpOpen: z.boolean(), hasSms: z.boolean()});

export type SecondStepInput = z.infer<typeof secondStepInput>;
export type LoginInput = z.infer<typeof loginInput>;
export type CodeSignInInput = z.infer<typeof codeSignInInput>;
export type OwnPhoneInput = z.infer<typeof ownPhoneInput>;
export type ResetPasswordInput = z.infer<typeof resetPasswordInput>;
export type LinkInput = z.infer<typeof linkInput>;
