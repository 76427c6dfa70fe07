import {millisecondsInDay} from 'date-fns/constants';
import {and, gt, inArray} from 'drizzle-orm';

import {digest} from '../../../shared/access/secrets';
import type {Call} from '../../../shared/http/call';
import {later} from '../../../shared/time/later';
import type {Work} from '../../../shared/work/work';
import {newCode} from '../newCode';
import {deskCodes} from '../tables';
import type {Candidate} from './candidates';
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

const isOutlasting = (instant: string, candidates: Candidate[]) =>
  and(
    inArray(
      deskCodes.patientId,
      candidates.map(({id}) => id),
    ),
    gt(deskCodes.expiresAt, instant),
  );

const ownersOf = (codes: {patientId: string}[], candidates: Candidate[]) =>
  candidates.filter(({id}) => codes.some(({patientId}) => patientId === id));

export const withCodeOutlasting = async (
  {unscopedDb}: Work,
  candidates: Candidate[],
  instant: string,
) =>
  ownersOf(
    await unscopedDb.select().from(deskCodes).where(isOutlasting(instant, candidates)),
    candidates,
  );

/** Uses the code up, and gives whichever of these records it was issued for. */
export const redeemDeskCode = async (
  {unscopedDb, at}: Work,
  candidates: Candidate[],
  code: string,
) => {
  const hashes = candidates.map(({id}) => hashOf(id, code));
  const used = await unscopedDb
    .delete(deskCodes)
    .where(and(isOutlasting(at, candidates), inArray(deskCodes.codeHash, hashes)))
    .returning();
  return ownersOf(used, candidates);
};
