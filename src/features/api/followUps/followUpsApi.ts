import {RECORD_EVENTS} from '../../../../contract/schemas/events';
import {isActiveFollowUp} from '../../../../contract/rules/followUps';
import type {FollowUp} from '../../../../contract/schemas/followUps';
import {definePending} from '../../outbox/definePending';
import {defineSubject} from '../../subjects/defineSubject';
import {keepLive, prefetch} from '../../subjects/offlineRead';
import {recordDeath} from '../patients/patientWrites';
import {changeFollowUp, setFollowUp} from './followUpWrites';

export const followUpsApi = defineSubject({
  tag: 'FollowUp',
  events: ['followup.changed', 'appointment.changed', ...RECORD_EVENTS],
  polling: 'fast',
  reads: ({pagedRead}) => ({followUps: pagedRead('GET /followups', {trustsEvents: true})}),
  offline: ({followUps}, patientIds) => ({
    doctor: patientIds.map((patientId, position) =>
      prefetch(followUps, {view: 'active', patientId}, position),
    ),
    staff: [keepLive(followUps, {view: 'upcoming'}), keepLive(followUps, {view: 'overdue'})],
  }),
  pending: definePending<FollowUp>(({add, update}) => [
    add(setFollowUp, ({input, reply, queuedAt}) => [
      reply ?? {
        ...input,
        visitId: input.visitId ?? null,
        prescriptionId: null,
        status: 'scheduled',
        createdAt: queuedAt,
        patientPhone: null,
        doctorName: '',
        smsFailed: false,
      },
    ]),
    // A new date can move a follow-up into another list.
    add(changeFollowUp, ({input}) => [input.followUp]),
    update(
      changeFollowUp,
      ({input, reply}, {id}) => id === input.followUp.id && (reply ?? input.change),
    ),
    update(
      recordDeath,
      ({input}, row) =>
        !!input.diedOn &&
        row.patientId === input.id &&
        isActiveFollowUp(row) && {status: 'cancelled'},
    ),
  ]),
});
