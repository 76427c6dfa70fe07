import type {Group, Habits} from '../../schemas/groups';
import {diagnosisList} from '../visits/textList';

/** Groups that the doctor has used with any of these diagnoses come first. */
export const orderGroups = (
  groups: readonly Group[],
  diagnoses: Habits['diagnoses'],
  diagnosis: string,
) => {
  const usedIds = diagnoses
    .filter(known => diagnosisList.has(diagnosis, known.diagnosis))
    .flatMap(known => known.groupIds);
  const wasUsed = (group: Group) => usedIds.includes(group.id);
  return [...groups.filter(wasUsed), ...groups.filter(group => !wasUsed(group))];
};
