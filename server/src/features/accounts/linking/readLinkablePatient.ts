import {and, eq, isNull} from 'drizzle-orm';

import type {Call} from '../../../shared/http/call';
import {patients} from '../../patients/tables';

/** A record in the caller's clinic that has not been merged away. */
export const readLinkablePatient = ({scope}: Call, id: string) =>
  scope.find(patients, and(eq(patients.id, id), isNull(patients.mergedIntoId)));
