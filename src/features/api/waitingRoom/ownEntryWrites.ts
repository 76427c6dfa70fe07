import type {CheckInInput, WaitEntry} from '../../../../contract/schemas/queue';
import {defineWrite} from '../../outbox/defineWrite';

export const joinQueue = defineWrite<CheckInInput & {doctorName: string}, WaitEntry>(
  'joinQueue',
  ({doctorName, ...body}) => ({
    method: 'POST',
    path: '/waitlist/checkin',
    body,
    slot: `join:${body.doctorId}`,
    refreshes: ['Queue'],
    onEarlierDay: 'drop',
    title: {key: 'wait:joinFor', values: {name: doctorName}},
    caveat: {key: 'wait:notInQueueYet'},
  }),
);

export const leaveQueue = defineWrite<{id: string}, WaitEntry>('leaveQueue', ({id}) => ({
  method: 'PATCH',
  path: `/waitlist/${id}`,
  body: {status: 'removed'},
  slot: `leave:${id}`,
  refreshes: ['Queue'],
  onConflict: 'yield',
  onEarlierDay: 'drop',
  title: {key: 'wait:leave.action'},
}));
