import {and, arrayContains, eq, sql} from 'drizzle-orm';

import {digest} from '../../../shared/access/secrets';
import {runWork} from '../../../shared/work/startWork';
import type {Work} from '../../../shared/work/work';
import {auditForUser} from '../members/auditForUser';
import {newCode} from '../newCode';
import {users} from '../tables';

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
