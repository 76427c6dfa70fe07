import type {ChangeEntryInput, WaitEntry} from '../../../../contract/schemas/queue';
import {defineWrite} from '../../outbox/defineWrite';

export type CheckIn = Pick<WaitEntry, 'id' | 'doctorId' | 'patientId' | 'patient' | 'date'> & {
  visitId?: string;
};
export type EntryChange = {id: string; name: string; change: ChangeEntryInput};

const SERVER_WINS = {refreshes: ['Queue'], onConflict: 'yield'} as const;

export const checkIn = defineWrite<CheckIn, WaitEntry>('checkIn', ({patient, ...body}) => ({
  ...SERVER_WINS,
  method: 'POST',
  path: '/waitlist/checkin',
  body,
  creates: [body.id],
  needs: [body.patientId],
  title: {
    key: body.visitId ? 'queue:writes.in_consultation' : 'queue:writes.checkIn',
    values: {name: patient.name},
  },
  caveat: {key: 'queue:notInQueueYet'},
  onEarlierDay: 'drop',
}));

export const changeEntry = defineWrite<EntryChange, WaitEntry>(
  'changeEntry',
  ({id, name, change}) => ({
    ...SERVER_WINS,
    method: 'PATCH',
    path: `/waitlist/${id}`,
    body: change,
    needs: [id],
    title: {key: `queue:writes.${change.status ?? Object.keys(change)[0]}`, values: {name}},
    onEarlierDay: 'drop',
  }),
);
