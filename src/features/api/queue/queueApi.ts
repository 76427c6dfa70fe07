import {isActive} from '../../../../contract/rules/queue/moves';
import {definePending} from '../../outbox/definePending';
import {defineSubject} from '../../subjects/defineSubject';
import {AT_START, keepLive} from '../../subjects/offlineRead';
import {recordDeath} from '../patients/patientWrites';
import {finishVisit} from '../visits/visitWrites';
import {applyCheckIn, applyEntryChange, applyFinish, type ShownEntry} from './applyPendingToQueue';
import {changeEntry, checkIn} from './queueWrites';

export const queueApi = defineSubject({
  tag: 'Queue',
  events: ['waitlist.changed', 'patient.queued', 'clinic.changed'],
  polling: 'fast',
  reads: ({read}) => ({queue: read('GET /queue', {input: {include: 'closed'}})}),
  offline: ({queue}) => ({
    doctor: [keepLive(queue, undefined, AT_START)],
    staff: [keepLive(queue, undefined, AT_START)],
  }),
  pending: definePending<ShownEntry>(({transform, update}) => [
    transform(checkIn, applyCheckIn),
    transform(changeEntry, applyEntryChange),
    transform(finishVisit, applyFinish),
    update(
      recordDeath,
      ({input}, entry) =>
        !!input.diedOn && entry.patientId === input.id && isActive(entry) && {status: 'removed'},
    ),
  ]),
});
