import {and, eq, sql} from 'drizzle-orm';
import * as z from 'zod';

import {requiredTextInput} from '../../../../contract/schemas/common';
import {accessOf, clinicWide} from '../access/access';
import {createScope} from '../access/accessScope';
import type {Actor} from '../access/actor';
import {prepared} from '../access/prepared';
import {digest} from '../access/secrets';
import type {Database} from '../database/connect';
import type {Params} from '../database/statements';
import type {Http} from '../http/call';
import type {JsonReply} from '../http/replies';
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

const selectReply = prepared((scope, {memberId, key}: Params<{memberId: string; key: string}>) =>
  scope.unscopedDb
    .select({
      requestHash: idempotencyKeys.requestHash,
      status: idempotencyKeys.status,
      body: idempotencyKeys.body,
      isInScope: sql<boolean>`${clinicId} is null or ${scope.covers(clinicWide(clinicId))}`,
    })
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.memberId, memberId), eq(idempotencyKeys.key, key))),
);

/** The answer that this request got the first time, if it has been made before. */
export const findFirstReply = async (
  db: Database,
  {actor, key, requestHash}: KeyedRequest,
): Promise<JsonReply | undefined> => {
  const [first] = await selectReply(createScope(db, accessOf(actor)), {
    memberId: actor.memberId,
    key,
  });
  if (first && !first.isInScope) {
    throw accessDenied();
  }
  if (first && first.requestHash !== requestHash) {
    throw new Refusal(422, 'idempotency_key_reused');
  }
  return first;
};
