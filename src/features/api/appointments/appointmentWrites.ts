import type {
  Appointment,
  BookAppointmentInput,
  ChangeAppointmentInput,
} from '../../../../contract/schemas/appointments';
import {changeTags} from '../../cache/tags';
import {toRequest} from '../../http/request';
import {defineWrite} from '../../outbox/defineWrite';

/** `when` is the slot in words, for the list of unsent writes. */
type NewAppointment = BookAppointmentInput & {id: string; patientName: string; when: string};
type Change = {appointment: Appointment; change: ChangeAppointmentInput; when: string};

const tagsOf = (patientId: string) => [
  ...changeTags('Appointment', patientId),
  ...changeTags('FollowUp', patientId),
];

export const bookAppointment = defineWrite(
  'bookAppointment',
  ({patientName, when, ...body}: NewAppointment) => ({
    ...toRequest('POST /appointments', body),
    creates: [body.id],
    needs: body.followUpId ? [body.patientId, body.followUpId] : [body.patientId],
    slot: `book:${body.id}`,
    refreshes: tagsOf(body.patientId),
    title: {key: 'appointments:writes.book', values: {name: patientName, when}},
    caveat: {key: 'appointments:writes.notBooked'},
    fix: {screen: 'Book', params: {appointmentId: body.id, patientId: body.patientId}},
  }),
);

export const changeAppointment = defineWrite(
  'changeAppointment',
  ({appointment: {id, patientId, patientName}, change, when}: Change) => ({
    ...toRequest('PATCH /appointments/:id', {id, ...change}),
    needs: [id],
    slot: `appointment:${id}`,
    refreshes: tagsOf(patientId),
    title: {
      key: change.status ? 'appointments:writes.cancel' : 'appointments:writes.move',
      values: {name: patientName, when},
    },
    caveat: {key: change.status ? 'followUps:writes.notTold' : 'appointments:writes.notMoved'},
    fix: change.status ? undefined : {screen: 'Book', params: {appointmentId: id, patientId}},
  }),
);
