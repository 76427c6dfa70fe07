import {inArray} from 'drizzle-orm';

import type {AccessScope} from '../../shared/access/accessScope';
import {patients} from './tables';

/** Waits for writes under way on these records, and makes later ones wait for this transaction. */
export const lockPatientRows = (scope: AccessScope, ids: string[]) =>
  scope
    .select(patients, inArray(patients.id, ids), {id: patients.id})
    .orderBy(patients.createdAt, patients.id)
    .for('update');
