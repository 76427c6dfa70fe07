import type {ChangeEntryInput, WaitEntry, WaitStatus} from '../../../../contract/schemas/queue';
import {toRequest} from '../../http/request';
import {defineWrite} from '../../outbox/defineWrite';

export type CheckIn = Pick<WaitEntry, 'id' | 'doctorId' | 'patientId' | 'patient' | 'date'> & {
  visitId?: string;
  appointmentId?: string;
  complaint?: string;
};
/** An entry becomes `done` only when its visit is finished. */
export type QueueChange = ChangeEntryInput & {status?: Exclude<WaitStatus, 'done'>};
export type EntryChange = {id: string; name: string; change: QueueChange};

const SERVER_WINS = {refreshes: ['Queue'], onConflict: 'yield'} as const;

const nameOfChange = (change: QueueChange) =>
  change.status ??
  (['doctorId', 'arrived', 'complaint'] as const).find(name => change[name] !== undefined) ??
  'beforeId';

export const checkIn = defineWrite('checkIn', ({patient, ...body}: CheckIn) => ({
  ...SERVER_WINS,
  ...toRequest('POST /waitlist/checkin', body),
  creates: [body.id],
  needs: [body.patientId],
  title: {
    key: body.visitId ? 'queue:writes.in_consultation' : 'queue:writes.checkIn',
    values: {name: patient.name},
  },
  caveat: {key: 'queue:notInQueueYet'},
  onEarlierDay: 'drop',
}));

export const changeEntry = defineWrite('changeEntry', ({id, name, change}: EntryChange) => ({
  ...SERVER_WINS,
  ...toRequest('PATCH /waitlist/:id', {id, ...change}),
  needs: [id],
  title: {key: `queue:writes.${nameOfChange(change)}`, values: {name}},
  // The server records a call or a no-show on its own day.
  onEarlierDay: change.status ? undefined : 'drop',
}));
