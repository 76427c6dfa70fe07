import type {Group} from '../../../../contract/schemas/groups';
import type {TypedDirections} from '../../../../contract/schemas/prescriptions';
import {defineWrite} from '../../outbox/defineWrite';
import {writeTitle} from '../visits/visitWrites';

type OwnDefault = {medicineId: string; name: string; directions: TypedDirections | null};

export const saveGroup = defineWrite<Group, Group>(
  'saveGroup',
  ({id, name, items, ownerDoctorId}) => ({
    method: 'POST',
    path: '/groups',
    body: {id, name, items, isShared: ownerDoctorId === null},
    creates: [id],
    needs: items.map(item => item.medicineId),
    slot: `group:${id}`,
    refreshes: ['Group'],
    title: writeTitle('saveGroup', name),
  }),
);

export const deleteGroup = defineWrite<Pick<Group, 'id' | 'name'>>('deleteGroup', ({id, name}) => ({
  method: 'DELETE',
  path: `/groups/${id}`,
  needs: [id],
  refreshes: ['Group'],
  title: writeTitle('deleteGroup', name),
}));

export const setOwnDefault = defineWrite<OwnDefault>(
  'setOwnDefault',
  ({medicineId, name, directions}) => ({
    method: directions ? 'PUT' : 'DELETE',
    path: `/habits/defaults/${medicineId}`,
    body: directions ?? undefined,
    needs: [medicineId],
    slot: `default:${medicineId}`,
    refreshes: ['Habit'],
    title: writeTitle('ownDefault', name),
  }),
);
