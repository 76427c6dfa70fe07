import type {HoursInput, LeaveInput} from '../../../../contract/schemas/hours';
import {toRequest} from '../../http/request';
import {defineWrite} from '../../outbox/defineWrite';

type OfDoctor = {doctorId: string; name: string};

const refreshes = ['Clinic', 'Queue'] as const;

export const setHours = defineWrite(
  'setHours',
  ({doctorId, name, ...hours}: HoursInput & OfDoctor) => ({
    ...toRequest('PUT /doctors/:id/hours', {id: doctorId, ...hours}),
    slot: `hours:${doctorId}`,
    refreshes,
    title: {key: 'appointments:writes.hours', values: {name}},
  }),
);

export const addLeave = defineWrite(
  'addLeave',
  ({doctorId, name, ...leave}: Required<LeaveInput> & OfDoctor) => ({
    ...toRequest('POST /doctors/:id/leave', {id: doctorId, $body: leave}),
    creates: [leave.id],
    refreshes,
    title: {key: 'appointments:writes.addLeave', values: {name}},
  }),
);

export const removeLeave = defineWrite('removeLeave', ({id, name}: {id: string} & OfDoctor) => ({
  ...toRequest('DELETE /leave/:id', {id}),
  needs: [id],
  refreshes,
  title: {key: 'appointments:writes.removeLeave', values: {name}},
}));
