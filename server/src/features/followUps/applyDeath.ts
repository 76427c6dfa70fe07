import {eq} from 'drizzle-orm';

import {isActiveFollowUp} from '../../../../contract/rules/followUps';
import {clinicScope} from '../../shared/access/accessScope';
import {reversibly} from '../../shared/records/reversibleChanges';
import type {Work} from '../../shared/work/work';
import type {PatientRow} from '../patients/tables';
import {announceFollowUp} from './announceFollowUp';
import {CANCELLED, followUps} from './tables';

/** A death cancels the follow-ups, and its undo gives them back. The family gets no message of either. */
export const applyDeathToFollowUps = async (work: Work, {id, clinicId, diedOn}: PatientRow) => {
  const scope = clinicScope(work, clinicId);
  const rows = await scope.select(followUps, eq(followUps.patientId, id));
  const byDeath = reversibly(scope, followUps, 'death');
  if (!diedOn) {
    return (await byDeath.revert(rows)).forEach(row => announceFollowUp(work, row));
  }
  for (const row of rows.filter(isActiveFollowUp)) {
    await byDeath.update(row, CANCELLED);
    announceFollowUp(work, {...row, ...CANCELLED});
  }
};
