import type {ServiceRequest} from '@medplum/fhirtypes';

import {serviceRequest} from '../../shared/fhir/elements';
import type {RecordKind} from '../../shared/records/recordKind';
import {visitRecord} from '../visits/record';
import {followUps} from './tables';

const FHIR_STATUSES = {
  scheduled: 'active',
  rescheduled: 'active',
  completed: 'completed',
  cancelled: 'revoked',
} as const;

const toServiceRequest = (followUp: typeof followUps.$inferSelect): ServiceRequest => ({
  ...serviceRequest(followUp),
  status: FHIR_STATUSES[followUp.status],
  intent: 'plan',
  code: {coding: [{system: 'http://snomed.info/sct', code: '185389009'}], text: 'Follow-up visit'},
  occurrenceDateTime: followUp.dueDate,
});

export const followUpRecord: RecordKind<typeof followUps> = {
  table: followUps,
  parent: {kind: visitRecord, column: followUps.visitId},
  event: 'followup.changed',
  auditSubject: 'followUp',
  orderBy: followUps.dueDate,
  archive: {omit: ['isReminderOwed']},
  fhir: {toResources: rows => rows.map(toServiceRequest)},
};
