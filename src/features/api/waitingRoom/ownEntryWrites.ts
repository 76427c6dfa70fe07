import type {CheckInInput} from '../../../../contract/schemas/queue';
import {toRequest} from '../../http/request';
import {defineWrite} from '../../outbox/defineWrite';

export const joinQueue = defineWrite(
  'joinQueue',
  ({doctorName, ...body}: CheckInInput & {doctorName: string}) => ({
    ...toRequest('POST /waitlist/checkin', body),
    slot: `join:${body.doctorId}`,
    refreshes: ['Queue'],
    onEarlierDay: 'drop',
    title: {key: 'wait:joinFor', values: {name: doctorName}},
    caveat: {key: 'wait:notInQueueYet'},
  }),
);

export const leaveQueue = defineWrite('leaveQueue', ({id}: {id: string}) => ({
  ...toRequest('PATCH /waitlist/:id', {id, status: 'removed'}),
  slot: `leave:${id}`,
  refreshes: ['Queue'],
  onConflict: 'yield',
  onEarlierDay: 'drop',
  title: {key: 'wait:leave.action'},
}));
