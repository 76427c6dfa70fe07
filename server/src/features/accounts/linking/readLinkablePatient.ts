import {and, eq, isNull} from 'drizzle-orm';

import type {Call} from '../../../shared/http/call';
import {foundOrDenied} from '../../../shared/refusals/Refusal';
import {patients} from '../../patients/tables';

/** A record in the caller's clinic that has not been merged away. */
export const readLinkablePatient = async ({scope}: Call, id: string) =>
  foundOrDenied(
    await scope.select(patients, and(eq(patients.id, id), isNull(patients.mergedIntoId))),
  );
