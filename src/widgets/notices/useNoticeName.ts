import type {Notice} from '../../../contract/schemas/notices';
import {useSession} from '../../features/session/useSession';

/** Whom a notice is about, unless that is the reader. A family's names come from the session. */
export const useNoticeName = () => {
  const {member, memberships} = useSession();
  return ({patientId, patientName}: Notice) =>
    member?.patientId && patientId && patientId !== member.patientId
      ? memberships.find(each => each.patientId === patientId)?.displayName
      : (patientName ?? undefined);
};
