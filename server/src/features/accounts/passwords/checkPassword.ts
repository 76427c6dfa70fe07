import {hash, verify} from '@node-rs/argon2';
import {eq} from 'drizzle-orm';
import {NIL} from 'uuid';

import {createFairShare} from '../../../shared/fairness/fairShare';
import type {AnyCall, SignedInCall} from '../../../shared/http/call';
import {Refusal} from '../../../shared/refusals/Refusal';
import {runWork} from '../../../shared/work/startWork';
import type {Work} from '../../../shared/work/work';
import {findUserByEmail, lockUser, readUser} from '../findUser';
import {passwordTries, spendAddressTry} from '../limits';
import {auditFailedSignIn} from '../sessions/auditFailedSignIn';
import {users} from '../tables';
import type {CheckedUser} from '../twoStep/checkSecondStep';
import {findKnownDevice} from './deviceCookie';

// Node hashes on four threads, and one tenant gets three of these slots.
const hashing = createFairShare({capacity: 6});

const tryPassword = async (call: AnyCall, email: string, password: string) => {
  const user = await findUserByEmail(call, email);
  // Strangers share one count, so they cannot lock out a device that has signed in before.
  const deviceKey = await findKnownDevice(call, user?.id ?? NIL);
  const triesKey = deviceKey ? `${email} ${deviceKey}` : email;
  await passwordTries.spend(call, triesKey);
  await spendAddressTry(call);
  if (!user?.passwordHash) {
    // An unknown address takes as long as a known one.
    await hash(password);
    return null;
  }
  if (!(await verify(user.passwordHash, password))) {
    await runWork(call.services, work =>
      auditFailedSignIn({...work, http: call.http}, eq(users.id, user.id)),
    );
    return null;
  }
  await passwordTries.reset(call, triesKey);
  return user;
};

/** The user whose password this is, or null. For a `before` step: it is slow, and counts the try. */
export const checkPassword = (call: AnyCall, email: string, password: string) =>
  hashing.run({tenant: call.services.tenant}, () => tryPassword(call, email, password));

/** A wrong password gets 403 here, since a 401 would tell the device that its session had ended. */
export const confirmOwnPassword = async (
  call: SignedInCall,
  password: string,
  field = 'password',
) => {
  const {email} = await readUser(call, call.actor.userId);
  const user = email && (await checkPassword(call, email, password));
  if (!user) {
    throw new Refusal(403, 'password_wrong', {field});
  }
  return user;
};

/** Refuses if the password or authenticator was replaced between its check and this transaction. */
export const lockCheckedUser = async (work: Work, checked: CheckedUser) => {
  const user = await lockUser(work, checked.id);
  if (user.passwordHash !== checked.passwordHash || user.totpSecret !== checked.totpSecret) {
    throw new Refusal(401, 'sign_in_refused');
  }
  return checked;
};
