import {sql, type SQL} from 'drizzle-orm';

import type {AccessScope} from '../../shared/access/accessScope';
import {patients} from './tables';

/** Takes turns with Finalise, which reads the record again if the row was written while it waited. */
export const lockFacts = (scope: AccessScope, which: string | SQL) =>
  scope.update(patients, which, {revision: sql`revision`});
