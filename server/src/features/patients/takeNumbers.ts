import {sql} from 'drizzle-orm';

import type {AccessScope} from '../../shared/access/accessScope';
import {prepared} from '../../shared/access/prepared';
import type {Params} from '../../shared/database/statements';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {patientCounters} from './tables';

const advance = prepared((scope, {codes, revisions}: Params<{codes: number; revisions: number}>) =>
  scope
    .insert(patientCounters, {lastNumber: codes, lastRevision: revisions})
    .onConflictDoUpdate({
      target: patientCounters.clinicId,
      set: {
        lastNumber: sql`${patientCounters.lastNumber} + excluded.last_number`,
        lastRevision: sql`${patientCounters.lastRevision} + excluded.last_revision`,
      },
    })
    .returning(),
);

/** Reserves a run of code numbers and of revisions, and returns the first of each. */
export const takeNumbers = async (scope: AccessScope, {codes = 0, revisions = 0}) => {
  const last = foundOrDenied(await advance(scope, {codes, revisions}));
  return {number: last.lastNumber - codes + 1, revision: last.lastRevision - revisions + 1};
};

/** Makes every other change to the clinic's patients wait until this transaction ends. */
export const lockPatients = (scope: AccessScope) => takeNumbers(scope, {});
