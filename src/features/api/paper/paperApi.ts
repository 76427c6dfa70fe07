import {RECORD_EVENTS} from '../../../../contract/schemas/events';
import {defineSubject} from '../../subjects/defineSubject';
import {keepLive} from '../../subjects/offlineRead';

export const paperApi = defineSubject({
  tag: 'Paper',
  events: ['prescription.changed', ...RECORD_EVENTS],
  polling: 'slow',
  reads: ({read, pagedRead}) => ({
    ownVisits: pagedRead('GET /me/visits'),
    // A picture never changes.
    picture: read('GET /pictures/:id', {tags: []}),
  }),
  offline: ({picture}, _patientIds, {session}) => {
    const ids = [session.clinic?.logoId, session.member?.signatureId];
    const reads = ids.flatMap(id => (id ? keepLive(picture, {id}) : []));
    return {doctor: reads, staff: reads};
  },
  pending: null,
});
