import type {Group} from '../../schemas/groups';

/** A doctor edits their own groups; the clinic's shared ones need the admin flag. */
export const mayEditGroup = (
  member: {id: string; isAdmin: boolean},
  {ownerDoctorId}: Pick<Group, 'ownerDoctorId'>,
) => (ownerDoctorId ? ownerDoctorId === member.id : member.isAdmin);
