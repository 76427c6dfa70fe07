import {and, eq, inArray, isNull} from 'drizzle-orm';

import {CRITICAL_NOTICES} from '../../../../contract/schemas/noticeKinds';
import {clinicScope} from '../../shared/access/accessScope';
import {toMember} from '../../shared/events/audiences';
import type {Work} from '../../shared/work/work';
import {doctorAudiences} from '../accounts/members/doctorAudiences';
import {notices} from './tables';

/** Gives the alerts that a departing doctor has not read to those who remain. */
export const passOnAlerts = async (
  work: Work,
  {memberId, clinicId}: {memberId: string; clinicId: string},
) => {
  const isUnreadAlert = and(
    eq(notices.audience, toMember(memberId)),
    isNull(notices.readAt),
    inArray(notices.kind, CRITICAL_NOTICES),
  );
  const alerts = await clinicScope(work, clinicId)
    .update(notices, isUnreadAlert, {readAt: work.at})
    .returning();
  const remaining = await doctorAudiences(work, {clinicId, doctorId: null});
  for (const {kind, subjectId, patientId, values} of alerts) {
    work.notify(kind, {id: subjectId, clinicId, patientId}, remaining, values);
  }
};
