import {and, desc, gt, sql} from 'drizzle-orm';

import {type PatientChangesQuery, PATIENTS_ON_DEVICE} from '../../../../contract/schemas/patients';
import type {TeamRole} from '../../shared/access/actor';
import {preparedInReach} from '../../shared/access/reach';
import {given} from '../../shared/database/prepared';
import type {Call} from '../../shared/http/call';
import {patients} from './tables';

const selectNewestLeftOut = preparedInReach((db, inReach) =>
  db
    .select({revision: patients.revision})
    .from(patients)
    .where(and(inReach(patients), sql`${patients.mergedIntoId} is null`))
    .orderBy(desc(patients.revision))
    .offset(PATIENTS_ON_DEVICE)
    .limit(1),
);

const selectChanged = preparedInReach((db, inReach) =>
  db
    .select()
    .from(patients)
    .where(and(inReach(patients), gt(patients.revision, given('since'))))
    .orderBy(patients.revision)
    .limit(sql.placeholder('fetchCount')),
);

/** Merged records are included, so that a device can drop them and follow them. */
export const listPatientChanges = async (
  call: Call<TeamRole>,
  {limit, ...query}: PatientChangesQuery,
) => {
  const since =
    query.cursor || query.since || ((await selectNewestLeftOut(call))[0]?.revision ?? 0);
  const rows = await selectChanged(call, {since, fetchCount: limit + 1});
  const items = rows.slice(0, limit);
  const revision = items.at(-1)?.revision ?? since;
  return {items, revision, nextCursor: rows.length > limit ? String(revision) : null};
};
