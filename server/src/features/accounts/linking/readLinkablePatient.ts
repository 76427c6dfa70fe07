import {and, eq, isNull} from 'drizzle-orm';

import {reach} from '../../../shared/access/reach';
import type {Call} from '../../../shared/http/call';
import {foundOrDenied} from '../../../shared/refusals/Refusal';
import {patients} from '../../patients/tables';

/** A record in the caller's clinic that has not been merged away. */
export const readLinkablePatient = async ({db, actor}: Call, id: string) =>
  foundOrDenied(
    await db
      .select({id: patients.id, clinicId: patients.clinicId, phone: patients.phone})
      .from(patients)
      .where(
        and(
          eq(patients.id, id),
          reach(actor, {clinicId: patients.clinicId}),
          isNull(patients.mergedIntoId),
        ),
      ),
  );
