import {RECORD_EVENTS} from '../../../../contract/schemas/events';
import type {ListedVisit} from '../../../../contract/schemas/visits';
import {definePending} from '../../outbox/definePending';
import {defineSubject} from '../../subjects/defineSubject';
import {keepLive, prefetch} from '../../subjects/offlineRead';
import {UNWRITTEN, withText} from './visitText';
import {finishVisit, saveVisitText, startVisit} from './visitWrites';

export const visitsApi = defineSubject({
  tag: 'Visit',
  events: ['visit.changed', ...RECORD_EVENTS],
  polling: 'fast',
  reads: ({read, pagedRead}) => ({
    patientVisits: pagedRead('GET /visits', {trustsEvents: true}),
    openVisits: read('GET /visits'),
    visitHistory: read('GET /visits/:id/history'),
  }),
  offline: ({patientVisits, openVisits}, patientIds) => ({
    doctor: [
      keepLive(openVisits, undefined),
      ...patientIds.map((patientId, position) => prefetch(patientVisits, {patientId}, position)),
    ],
  }),
  pending: definePending<ListedVisit>(({add, update, evenIfFailed}) => [
    evenIfFailed(add(startVisit, ({input}) => [{...UNWRITTEN, ...input}])),
    evenIfFailed(
      update(
        saveVisitText,
        ({input, reply}, visit) =>
          visit.id === input.visitId && {
            ...withText(visit, reply ?? input.text),
            amendedAt: (reply ?? visit).amendedAt,
          },
      ),
    ),
    update(finishVisit, ({input}, {id}) => id === input.visitId && {status: 'done'}),
  ]),
});

export const {usePatientVisitsInfiniteQuery, useOpenVisitsQuery} = visitsApi;
