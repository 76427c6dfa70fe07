import type {AdviceLinesInput, Group, GroupExtras} from '../../../../contract/schemas/groups';
import type {TypedDirections} from '../../../../contract/schemas/prescriptions';
import {toRequest} from '../../http/request';
import {defineWrite} from '../../outbox/defineWrite';

type OwnDefault = {medicineId: string; name: string; directions: TypedDirections | null};

type SavedGroup = Omit<Group, keyof GroupExtras> & Partial<GroupExtras>;

export const saveGroup = defineWrite('saveGroup', ({ownerDoctorId, ...group}: SavedGroup) => ({
  ...toRequest('POST /groups', {...group, isShared: ownerDoctorId === null}),
  creates: [group.id],
  needs: group.items.map(item => item.medicineId),
  slot: `group:${group.id}`,
  refreshes: ['Group'],
  title: {key: 'prescribing:writes.saveGroup', values: {name: group.name}},
}));

export const changeAdviceLines = defineWrite(
  'changeAdviceLines',
  (change: Partial<AdviceLinesInput>) => ({
    ...toRequest('POST /habits/advice', change),
    refreshes: ['Habit'],
    title: {key: 'prescribing:advice.saved'},
  }),
);

export const deleteGroup = defineWrite('deleteGroup', ({id, name}: Pick<Group, 'id' | 'name'>) => ({
  ...toRequest('DELETE /groups/:id', {id}),
  needs: [id],
  refreshes: ['Group'],
  title: {key: 'prescribing:writes.deleteGroup', values: {name}},
}));

export const setOwnDefault = defineWrite(
  'setOwnDefault',
  ({medicineId, name, directions}: OwnDefault) => ({
    ...(directions
      ? toRequest('PUT /habits/defaults/:id', {...directions, id: medicineId})
      : toRequest('DELETE /habits/defaults/:id', {id: medicineId})),
    needs: [medicineId],
    slot: `default:${medicineId}`,
    refreshes: ['Habit'],
    title: {key: 'prescribing:writes.ownDefault', values: {name}},
  }),
);
