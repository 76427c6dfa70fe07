import type {Encounter} from '@medplum/fhirtypes';

import {hl7Code, ifAny, referTo} from '../../shared/fhir/elements';
import type {RecordKind} from '../../shared/records/recordKind';
import {visits} from './tables';

/** The bundle is made to be handed over, so the doctor's own notes stay out of it. */
const toEncounter = (visit: typeof visits.$inferSelect): Encounter => ({
  resourceType: 'Encounter',
  id: visit.id,
  status: visit.status === 'done' ? 'finished' : 'in-progress',
  class: hl7Code('v3-ActCode', 'AMB'),
  subject: referTo('Patient', visit.patientId),
  participant: [{individual: referTo('Practitioner', visit.doctorId)}],
  // Not every client says when its offline work was done, so only the date is certain.
  period: {start: visit.date},
  reasonCode: ifAny(visit.diagnosis, text => [{text}]),
  serviceProvider: referTo('Organization', visit.clinicId),
});

export const visitRecord: RecordKind<typeof visits> = {
  table: visits,
  event: 'visit.changed',
  auditSubject: 'visit',
  merge: {describe: row => ({at: row.createdAt, endedAt: row.finishedAt, summary: row.diagnosis})},
  orderBy: visits.createdAt,
  archive: {},
  fhir: {toResources: rows => rows.map(toEncounter)},
};
