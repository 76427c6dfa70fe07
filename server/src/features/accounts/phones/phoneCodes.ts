import {randomUUID} from 'node:crypto';
import {millisecondsInMinute} from 'date-fns/constants';
import {and, eq, gt, lt, sql} from 'drizzle-orm';

import {PHONE_CODE_MS} from '../../../../../contract/rules/sessionLimits';
import type {Language} from '../../../../../contract/schemas/languages';
import {digest} from '../../../shared/access/secrets';
import type {AnyCall} from '../../../shared/http/call';
import {Refusal} from '../../../shared/refusals/Refusal';
import {sendSms} from '../../../shared/sms/sendSms';
import {wordSms} from '../../../shared/sms/wordSms';
import {later} from '../../../shared/time/later';
import {
  codesToPhone,
  codeTries,
  dailyCodesToPhone,
  dailyCodeTries,
  spendAddressMessage,
  spendAddressTry,
} from '../limits';
import {newCode} from '../newCode';
import {phoneCodes} from '../tables';

const LIFETIME_MIN = PHONE_CODE_MS / millisecondsInMinute;
const MAX_TRIES = 5;

// The asker is in the hash, so a code for verifying one's phone signs nobody in, nor the reverse.
const hashOf = ({actor}: AnyCall, phone: string, code: string) =>
  digest([actor?.userId, phone, code].join());

export const wrongCode = (status: 401 | 403) => new Refusal(status, 'code_wrong', {field: 'code'});

export const requireSms = ({services}: AnyCall) => {
  if (!services.sms) {
    throw new Refusal(403, 'phone_sign_in_unavailable');
  }
};

export const countCodeRequest = async (call: AnyCall, phone: string) => {
  await codesToPhone.spend(call, phone);
  await dailyCodesToPhone.spend(call, phone);
  await spendAddressMessage(call);
};

/** Counted for the phone and not the code, so a resend gives no more tries. */
export const countCodeTry = async (call: AnyCall, phone: string) => {
  await codeTries.spend(call, phone);
  await dailyCodeTries.spend(call, phone);
  await spendAddressTry(call);
};

export const sendCode = async (call: AnyCall, phone: string, language: Language = 'en') => {
  const code = newCode();
  const stored = {
    codeHash: hashOf(call, phone, code),
    tries: 0,
    expiresAt: later(call.now, PHONE_CODE_MS),
  };
  await call.unscopedDb
    .insert(phoneCodes)
    .values({phone, ...stored})
    .onConflictDoUpdate({target: phoneCodes.phone, set: stored});
  call.enqueue(sendSms, {
    id: randomUUID(),
    to: phone,
    expiresAt: stored.expiresAt,
    ...wordSms('phoneCode', language, {code, minutes: LIFETIME_MIN}),
  });
};

/** Whether the code is right. A right one is used up; a wrong try must still be committed. */
export const redeemCode = async (call: AnyCall, phone: string, code: string) => {
  const isForPhone = eq(phoneCodes.phone, phone);
  const [live] = await call.unscopedDb
    .update(phoneCodes)
    .set({tries: sql`${phoneCodes.tries} + 1`})
    .where(and(isForPhone, lt(phoneCodes.tries, MAX_TRIES), gt(phoneCodes.expiresAt, call.at)))
    .returning();
  if (live?.codeHash !== hashOf(call, phone, code)) {
    return false;
  }
  await call.unscopedDb.delete(phoneCodes).where(isForPhone);
  for (const limit of [codeTries, dailyCodeTries, codesToPhone]) {
    await limit.reset(call, phone);
  }
  return true;
};
