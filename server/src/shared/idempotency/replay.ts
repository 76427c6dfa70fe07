import {and, eq, sql} from 'drizzle-orm';
import * as z from 'zod';

import {requiredTextInput} from '../../../../contract/schemas/common';
import type {Actor} from '../access/actor';
import {ownedInClinic, preparedInReach} from '../access/reach';
import {digest} from '../access/secrets';
import type {Database} from '../database/connect';
import {given} from '../database/prepared';
import type {JsonReply} from '../http/replies';
import type {Http} from '../http/call';
import type {RouteInput} from '../http/route';
import {accessDenied, Refusal} from '../refusals/Refusal';
import {validate} from '../refusals/validate';
import {idempotencyKeys} from './tables';

export const keyHeader = z.object({'idempotency-key': requiredTextInput(200).optional()});

type KeyedRequest = {actor: Actor; key: string; requestHash: string};

export const readKeyedRequest = (
  http: Http,
  actor: Actor,
  {params, query, body, file}: RouteInput,
): KeyedRequest | null => {
  const key = validate(keyHeader, http.env.incoming.headers)['idempotency-key'];
  if (key === undefined) {
    return null;
  }
  const request = [http.req.method, http.req.path, params, query, body, file && digest(file.bytes)];
  return {actor, key, requestHash: digest(JSON.stringify(request))};
};

const {clinicId} = idempotencyKeys;

const selectReply = preparedInReach((db, inReach) =>
  db
    .select({
      requestHash: idempotencyKeys.requestHash,
      status: idempotencyKeys.status,
      body: idempotencyKeys.body,
      isInReach: sql<boolean>`${clinicId} is null or ${inReach(ownedInClinic(clinicId))}`,
    })
    .from(idempotencyKeys)
    .where(
      and(eq(idempotencyKeys.memberId, given('memberId')), eq(idempotencyKeys.key, given('key'))),
    ),
);

/** The answer that this request got the first time, if it has been made before. */
export const findFirstReply = async (
  db: Database,
  {actor, key, requestHash}: KeyedRequest,
): Promise<JsonReply | undefined> => {
  const [first] = await selectReply({db, actor}, {memberId: actor.memberId, key});
  if (first && !first.isInReach) {
    throw accessDenied();
  }
  if (first && first.requestHash !== requestHash) {
    throw new Refusal(422, 'idempotency_key_reused');
  }
  return first;
};
