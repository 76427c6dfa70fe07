import type {Group} from '../../../../contract/schemas/groups';
import type {TypedDirections} from '../../../../contract/schemas/prescriptions';
import {toRequest} from '../../http/request';
import {defineWrite} from '../../outbox/defineWrite';

type OwnDefault = {medicineId: string; name: string; directions: TypedDirections | null};

export const saveGroup = defineWrite('saveGroup', ({id, name, items, ownerDoctorId}: Group) => ({
  ...toRequest('POST /groups', {id, name, items, isShared: ownerDoctorId === null}),
  creates: [id],
  needs: items.map(item => item.medicineId),
  slot: `group:${id}`,
  refreshes: ['Group'],
  title: {key: 'prescribing:writes.saveGroup', values: {name}},
}));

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
