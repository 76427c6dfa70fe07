import type {AuditAction} from '../../../../../contract/schemas/auditActions';
import type {Work} from '../../../shared/work/work';
import {auditAccess} from '../organisations';
import {listMemberships} from '../sessions/listMemberships';

/** A change to how a user signs in is logged wherever they are a member. */
export const auditForUser = async (
  work: Work,
  userId: string,
  action: AuditAction,
  {isOwnAct = true} = {},
) => {
  for (const member of await listMemberships(work, userId)) {
    const {id, patientId, displayName} = member;
    const actor = isOwnAct ? {userId, memberId: id} : undefined;
    await auditAccess(
      work,
      member,
      action,
      {id, patientId, actor},
      isOwnAct ? undefined : displayName,
    );
  }
};
