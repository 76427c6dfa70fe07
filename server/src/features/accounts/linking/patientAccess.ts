import {and, desc, eq} from 'drizzle-orm';

import {PAGE_LIMIT} from '../../../../../contract/pageLimits';
import {toTeam} from '../../../shared/events/audiences';
import type {Call} from '../../../shared/http/call';
import {foundOrDenied} from '../../../shared/refusals/Refusal';
import {inviteColumns} from '../invites/manageInvites';
import {invites, members, users} from '../tables';
import {readLinkablePatient} from './readLinkablePatient';
import {endLinks} from './revokePatientLinks';

export const readPatientAccess = async (call: Call, patientId: string) => {
  const {scope, at} = call;
  const {phone} = await readLinkablePatient(call, patientId);
  return {
    hasPhone: phone !== null,
    links: await scope
      .select(members, and(eq(members.patientId, patientId), eq(members.isActive, true)), {
        id: members.id,
        createdAt: members.createdAt,
        email: users.email,
        phone: users.phone,
      })

      .innerJoin(users, eq(users.id, members.userId))

      .orderBy(desc(members.createdAt))
      .limit(PAGE_LIMIT),
    invites: await scope
      .select(invites, eq(invites.patientId, patientId), inviteColumns(at))
      .orderBy(desc(invites.createdAt))
      .limit(PAGE_LIMIT),
  };
};

export const unlinkSignIn = async (call: Call, patientId: string, memberId: string) => {
  const {clinicId} = await readLinkablePatient(call, patientId);
  foundOrDenied(
    await endLinks(call, and(eq(members.id, memberId), eq(members.patientId, patientId)), call.at),
  );
  call.emit('patient.changed', patientId, toTeam(clinicId));
};
