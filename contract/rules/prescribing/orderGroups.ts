import type {Group, Habits} from '../../schemas/groups';

/** Groups that the doctor has used with this diagnosis come first. */
export const orderGroups = (
  groups: readonly Group[],
  diagnoses: Habits['diagnoses'],
  diagnosis: string,
) => {
  const wanted = diagnosis.trim().toLowerCase();
  const usedIds = diagnoses.find(known => known.diagnosis.toLowerCase() === wanted)?.groupIds ?? [];
  const wasUsed = (group: Group) => usedIds.includes(group.id);
  return [...groups.filter(wasUsed), ...groups.filter(group => !wasUsed(group))];
};
