import {eq} from 'drizzle-orm';

import {clinicScope} from '../../shared/access/accessScope';
import {toCentre} from '../../shared/events/audiences';
import {sentToCentres} from '../../shared/records/sentToCentres';
import type {Work} from '../../shared/work/work';
import {findAffectedClinicIds} from '../accounts/organisations';
import {notices} from '../notices/tables';
import {linkCentre, unlinkCentre} from './links';

/** Links the existing centre, and hands it whatever the clinic has sent to the invited one. */
export const replaceInvitedCentre = async (
  work: Work,
  {invitedId, existingId}: {invitedId: string; existingId: string},
) => {
  for (const clinicId of await findAffectedClinicIds(work, {centreId: invitedId})) {
    const scope = clinicScope(work, clinicId);
    await unlinkCentre(work, {clinicId, centreId: invitedId}, existingId);
    await linkCentre(work, {clinicId, centreId: existingId});
    for (const {table, centreId} of sentToCentres(work.services.recordKinds)) {
      await scope.update(table, eq(centreId, invitedId), {[centreId.name]: existingId});
    }
    await scope.update(notices, eq(notices.audience, toCentre(invitedId)), {
      audience: toCentre(existingId),
    });
  }
};
