import {eq, inArray} from 'drizzle-orm';

import {endSessions} from '../../../shared/access/sessions';
import {sessions} from '../../../shared/access/tables';
import {toTeam} from '../../../shared/events/audiences';
import type {TeamCall} from '../../../shared/http/call';
import {Refusal} from '../../../shared/refusals/Refusal';
import {clinics} from '../../clinics/tables';
import {selectColleagues} from '../members/listColleagues';

/** Those without it are signed out, and set it up as they sign in again. */
export const requireTwoStep = async (call: TeamCall, isRequired: boolean) => {
  const {clinicId, memberId} = call.actor;
  await call.unscopedDb
    .update(clinics)
    .set({requiresTwoStep: isRequired})
    .where(eq(clinics.id, clinicId));
  if (isRequired) {
    const lackingIds = (await selectColleagues(call))
      .filter(({hasTwoStep}) => !hasTwoStep)
      .map(({id}) => id);
    if (lackingIds.includes(memberId)) {
      throw new Refusal(409, 'own_two_step_needed');
    }
    await endSessions(call, inArray(sessions.memberId, lackingIds));
  }
  call.audit(isRequired ? 'clinic.two_step_required' : 'clinic.two_step_optional', {id: clinicId});
  call.emit('clinic.changed', clinicId, toTeam(clinicId));
};
