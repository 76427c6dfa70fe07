import {sql} from 'drizzle-orm';

import type {AccessScope} from '../../shared/access/accessScope';
import {patients} from './tables';

/** Takes turns with Finalise, which reads the record again if the row was written while it waited. */
export const lockFacts = (scope: AccessScope, patientId: string) =>
  scope.update(patients, patientId, {revision: sql`revision`});
