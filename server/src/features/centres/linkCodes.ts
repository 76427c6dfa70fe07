import {randomInt} from 'node:crypto';
import {millisecondsInHour, millisecondsInWeek} from 'date-fns/constants';
import {and, eq, gt} from 'drizzle-orm';

import {LINK_CODE_LENGTH} from '../../../../contract/schemas/centres';
import {rateLimit} from '../../shared/access/rateLimit';
import {digest} from '../../shared/access/secrets';
import type {Call, TeamCall} from '../../shared/http/call';
import {Refusal} from '../../shared/refusals/Refusal';
import {later} from '../../shared/time/later';
import {linkCentre} from './links';
import {readOwnCentre} from './listCentres';
import {centreCodes} from './tables';

// Codes are read out over the phone, so nothing here looks like 0 or 1.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const codesByClinic = rateLimit('centreCodes', {max: 30, windowMs: millisecondsInHour});
export const triesByCentre = rateLimit('centreCodeTries', {max: 10, windowMs: millisecondsInHour});

const randomHalf = () =>
  Array.from({length: LINK_CODE_LENGTH / 2}, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

export const createLinkCode = async (call: TeamCall) => {
  const {clinicId} = call.actor;
  await codesByClinic.spend(call, clinicId);
  const halves = [randomHalf(), randomHalf()];
  const expiresAt = later(call.now, millisecondsInWeek);
  await call.scope.insert(centreCodes, {codeHash: digest(halves.join('')), expiresAt});
  call.audit('centre.codeMade', {id: clinicId});
  return {code: halves.join('-'), expiresAt};
};

export const redeemLinkCode = async (call: Call<'centre'>, code: string) => {
  const {centreId} = call.actor;
  const [redeemed] = await call.unscopedDb
    .delete(centreCodes)
    .where(and(eq(centreCodes.codeHash, digest(code)), gt(centreCodes.expiresAt, call.at)))
    .returning();
  if (!redeemed) {
    throw new Refusal(400, 'centre_code_wrong', {field: 'code'});
  }
  await linkCentre(call, {clinicId: redeemed.clinicId, centreId});
  return readOwnCentre(call, centreId);
};
