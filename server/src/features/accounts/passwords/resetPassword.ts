import {millisecondsInHour} from 'date-fns/constants';
import {and, eq, gt} from 'drizzle-orm';

import {hideLinkSecret} from '../../../../../contract/privateAddresses';
import type {ResetPasswordInput} from '../../../../../contract/schemas/signIn';
import {digest, newSecret} from '../../../shared/access/secrets';
import type {PublicCall} from '../../../shared/http/call';
import {sendMail} from '../../../shared/mail/sendMail';
import {Refusal} from '../../../shared/refusals/Refusal';
import {later} from '../../../shared/time/later';
import {findUserByEmail, readUser} from '../findUser';
import {passwordTries, spendAddressTry} from '../limits';
import {resetMail} from '../mail/resetMail';
import {invites, passwordResets} from '../tables';
import {checkSecondStep} from '../twoStep/checkSecondStep';
import {lockCheckedUser} from './checkPassword';
import {hashNewPassword} from './hashNewPassword';
import {setPassword} from './setPassword';
import {hasAccess, signInByPassword} from './signInByPassword';

const isLiveReset = (token: string, at: string) =>
  and(eq(passwordResets.tokenHash, digest(token)), gt(passwordResets.expiresAt, at));

const isInvited = async ({unscopedDb, at}: PublicCall, email: string) =>
  (await unscopedDb.$count(invites, and(eq(invites.email, email), gt(invites.expiresAt, at)))) > 0;

/** Someone with no access gets no link, unless they need their password to accept an invite. */
export const sendResetLink = async (call: PublicCall, email: string) => {
  const user = await findUserByEmail(call, email);
  if (!user || !((await hasAccess(call, user.id)) || (await isInvited(call, email)))) {
    return;
  }
  const token = newSecret();
  const reset = {tokenHash: digest(token), expiresAt: later(call.now, millisecondsInHour)};
  await call.unscopedDb
    .insert(passwordResets)
    .values({userId: user.id, ...reset})
    .onConflictDoUpdate({target: passwordResets.userId, set: reset});
  const link = hideLinkSecret(`${call.services.publicUrl}/app/reset?token=${token}`);
  call.enqueue(sendMail, {...resetMail(email, link), expiresAt: reset.expiresAt});
};

const foundOrExpired = <Row>([reset]: Row[]) => {
  if (!reset) {
    throw new Refusal(401, 'reset_expired');
  }
  return reset;
};

/** The link stands for the old password, never for the second step. */
export const checkReset = async (call: PublicCall, {token, password, code}: ResetPasswordInput) => {
  await spendAddressTry(call);
  const {userId} = foundOrExpired(
    await call.unscopedDb.select().from(passwordResets).where(isLiveReset(token, call.at)),
  );
  const user = await readUser(call, userId);
  const passwordHash = await hashNewPassword(password, user.email);
  return {passwordHash, user: await checkSecondStep(call, user, {code})};
};

export const resetPassword = async (
  call: PublicCall,
  token: string,
  {user, passwordHash}: Awaited<ReturnType<typeof checkReset>>,
) => {
  foundOrExpired(
    await call.unscopedDb.delete(passwordResets).where(isLiveReset(token, call.at)).returning(),
  );
  await lockCheckedUser(call, user);
  await setPassword(call, user.id, passwordHash);
  const email = user.email ?? '';
  await passwordTries.reset(call, email);
  const session = await signInByPassword(call, user);
  if (!(session instanceof Refusal)) {
    return {...session, email};
  }
  if (await isInvited(call, email)) {
    return new Refusal(403, 'invite_waiting');
  }
  // Thrown, so that the password stays as it was.
  throw session;
};
