import {desc, gt, isNull} from 'drizzle-orm';

import {PATIENTS_ON_DEVICE} from '../../../../contract/pageLimits';
import type {PatientChangesQuery} from '../../../../contract/schemas/patients';
import {prepared} from '../../shared/access/prepared';
import type {Params} from '../../shared/database/statements';
import type {Call, TeamCall} from '../../shared/http/call';
import {patients} from './tables';

const selectNewestLeftOut = ({scope}: Call) =>
  scope
    .select(patients, isNull(patients.mergedIntoId), {revision: patients.revision})
    .orderBy(desc(patients.revision))
    .offset(PATIENTS_ON_DEVICE)
    .limit(1);

const selectChanged = prepared(
  (scope, {since, fetchCount}: Params<{since: number; fetchCount: number}>) =>
    scope
      .select(patients, gt(patients.revision, since))
      .orderBy(patients.revision)
      .limit(fetchCount),
);

/** Merged records are included, so that a device can drop them and follow them. */
export const listPatientChanges = async (
  call: TeamCall,
  {limit, ...query}: PatientChangesQuery,
) => {
  const since =
    query.cursor || query.since || ((await selectNewestLeftOut(call))[0]?.revision ?? 0);
  const rows = await selectChanged(call.scope, {since, fetchCount: limit + 1});
  const items = rows.slice(0, limit);
  const revision = items.at(-1)?.revision ?? since;
  return {items, revision, nextCursor: rows.length > limit ? String(revision) : null};
};
