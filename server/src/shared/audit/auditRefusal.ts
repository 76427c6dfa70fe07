import {eq} from 'drizzle-orm';
import * as z from 'zod';

import {idInput} from '../../../../contract/schemas/common';
import type {Caller} from '../access/actor';
import {type AuditedKind, keyColumns} from '../records/recordKind';
import type {Services} from '../services';
import {saveEffects} from '../work/saveEffects';
import {startWork} from '../work/startWork';

const optionalId = idInput.or(z.undefined()).catch(undefined);

/** Logged in the record's own clinic, whose admin is the one who needs to know. */
export const auditRefusal = async (
  services: Services,
  kind: AuditedKind,
  caller: Caller,
  askedId: string | undefined,
) => {
  const {unscopedDb} = services;
  const id = optionalId.parse(askedId);
  if (!id) {
    return;
  }
  const [record] = await unscopedDb
    .select(keyColumns(kind))
    .from(kind.table)
    .where(eq(kind.table.id, id));
  if (record || caller.clinicId) {
    const {work, effects} = startWork(services, unscopedDb, caller);
    work.audit(`${kind.auditSubject}.refused`, record ?? {id});
    await saveEffects(unscopedDb, effects);
  }
};
