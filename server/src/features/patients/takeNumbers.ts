import {sql} from 'drizzle-orm';

import type {Database} from '../../shared/database/connect';
import {given, prepared} from '../../shared/database/prepared';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {patientCounters} from './tables';

const advance = prepared(db =>
  db
    .insert(patientCounters)
    .values({
      clinicId: given('clinicId'),
      lastNumber: given('codes'),
      lastRevision: given('revisions'),
    })
    .onConflictDoUpdate({
      target: patientCounters.clinicId,
      set: {
        lastNumber: sql`${patientCounters.lastNumber} + excluded.last_number`,
        lastRevision: sql`${patientCounters.lastRevision} + excluded.last_revision`,
      },
    })
    .returning(),
);

/** Reserves a run of code numbers and of revisions, and gives the first of each. */
export const takeNumbers = async (db: Database, clinicId: string, {codes = 0, revisions = 0}) => {
  const last = foundOrDenied(await advance(db, {clinicId, codes, revisions}));
  return {number: last.lastNumber - codes + 1, revision: last.lastRevision - revisions + 1};
};

/** Makes every other change to the clinic's patients wait until this transaction ends. */
export const lockPatients = (db: Database, clinicId: string) => takeNumbers(db, clinicId, {});
