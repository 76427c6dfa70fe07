import {millisecondsInDay} from 'date-fns/constants';
import {and, gt, inArray} from 'drizzle-orm';

import {digest} from '../../../shared/access/secrets';
import type {Call} from '../../../shared/http/call';
import {later} from '../../../shared/time/later';
import type {Work} from '../../../shared/work/work';
import {newCode} from '../newCode';
import {deskCodes} from '../tables';
import {readLinkablePatient} from './readLinkablePatient';

const hashOf = (patientId: string, code: string) => digest(`${patientId}:${code}`);

/** A record has one code at a time, so a new one voids the last. */
export const issueDeskCode = async (call: Call, patientId: string) => {
  await readLinkablePatient(call, patientId);
  const code = newCode();
  const stored = {codeHash: hashOf(patientId, code), expiresAt: later(call.now, millisecondsInDay)};
  await call.scope
    .insert(deskCodes, {patientId, ...stored})
    .onConflictDoUpdate({target: deskCodes.patientId, set: stored});
  call.audit('patient.code_issued', {id: patientId, patientId});
  return {code, expiresAt: stored.expiresAt};
};

/** Uses the code up, and gives whichever of these records it was issued for. */
export const redeemDeskCode = async <Candidate extends {id: string}>(
  {unscopedDb, at}: Work,
  candidates: Candidate[],
  code: string,
) => {
  const ids = candidates.map(({id}) => id);
  const hashes = ids.map(id => hashOf(id, code));
  const used = await unscopedDb
    .delete(deskCodes)
    .where(
      and(
        inArray(deskCodes.patientId, ids),
        inArray(deskCodes.codeHash, hashes),
        gt(deskCodes.expiresAt, at),
      ),
    )
    .returning();
  return candidates.filter(({id}) => used.some(({patientId}) => patientId === id));
};
