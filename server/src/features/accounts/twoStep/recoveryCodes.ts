import {millisecondsInWeek} from 'date-fns/constants';
import {and, arrayContains, eq, isNotNull, sql} from 'drizzle-orm';

import {digest} from '../../../shared/access/secrets';
import {sendMail} from '../../../shared/mail/sendMail';
import {later} from '../../../shared/time/later';
import {runWork} from '../../../shared/work/startWork';
import type {Work} from '../../../shared/work/work';
import {recoveryCodesEndedMail} from '../mail/recoveryCodesEndedMail';
import {auditForUser} from '../members/auditForUser';
import {newCode} from '../newCode';
import {members, users} from '../tables';

const COUNT = 10;

const hashOf = (userId: string, code: string) => digest(`${userId} ${code.replace('-', '')}`);

/** Digits only, so that one keypad serves both kinds of code. */
export const newRecoveryCodes = (userId: string) => {
  const recoveryCodes = Array.from({length: COUNT}, () => `${newCode()}-${newCode()}`);
  return {recoveryCodes, recoveryCodeHashes: recoveryCodes.map(code => hashOf(userId, code))};
};

export const redeemRecoveryCode = ({services}: Work, userId: string, code: string) =>
  runWork(services, async work => {
    const hash = hashOf(userId, code);
    const {rowCount} = await work.unscopedDb
      .update(users)
      .set({recoveryCodeHashes: sql`array_remove(${users.recoveryCodeHashes}, ${hash})`})
      .where(and(eq(users.id, userId), arrayContains(users.recoveryCodeHashes, [hash])));
    if (rowCount) {
      await auditForUser(work, userId, 'member.recovery_code_used');
    }
    return Boolean(rowCount);
  });

/** A backup brings back the codes that were used or replaced since, so all end and their owners are told. */
export const endAllRecoveryCodes = async (work: Work) => {
  const {unscopedDb, services, now} = work;
  const hasTwoStep = isNotNull(users.totpSecret);
  await unscopedDb.update(users).set({recoveryCodeHashes: []}).where(hasTwoStep);
  const owners = await unscopedDb
    .selectDistinct({email: users.email})
    .from(users)
    .innerJoin(members, eq(members.userId, users.id))
    .where(and(hasTwoStep, eq(members.isActive, true)));
  for (const email of owners.flatMap(owner => owner.email ?? [])) {
    work.enqueue(sendMail, {
      ...recoveryCodesEndedMail(email, `${services.publicUrl}/app/account`),
      expiresAt: later(now, millisecondsInWeek),
    });
  }
};
