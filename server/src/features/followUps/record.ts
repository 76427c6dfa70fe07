import type {ServiceRequest} from '@medplum/fhirtypes';

import {isActiveFollowUp} from '../../../../contract/rules/followUps';
import {serviceRequest} from '../../shared/fhir/elements';
import type {RecordKind} from '../../shared/records/recordKind';
import {visitRecord} from '../visits/record';
import {CANCELLED, type FollowUpRow, followUps} from './tables';

const FHIR_STATUSES = {
  scheduled: 'active',
  rescheduled: 'active',
  completed: 'completed',
  cancelled: 'revoked',
} as const;

const toServiceRequest = (followUp: FollowUpRow): ServiceRequest => ({
  ...serviceRequest(followUp),
  status: FHIR_STATUSES[followUp.status],
  intent: 'plan',
  code: {coding: [{system: 'http://snomed.info/sct', code: '185389009'}], text: 'Follow-up visit'},
  occurrenceDateTime: followUp.dueDate,
});

const joinTwins = (kept: FollowUpRow, duplicate: FollowUpRow) =>
  [kept, duplicate].every(row => isActiveFollowUp(row) && !row.prescriptionId) &&
  kept.doctorId === duplicate.doctorId &&
  kept.dueDate === duplicate.dueDate && {
    kept: {note: [...new Set([kept.note, duplicate.note])].filter(Boolean).join('; ')},
    duplicate: CANCELLED,
  };

export const followUpRecord: RecordKind<typeof followUps> = {
  table: followUps,
  parent: {kind: visitRecord, column: followUps.visitId},
  event: 'followup.changed',
  auditSubject: 'followUp',
  merge: {
    describe: ({createdAt, note, prescriptionId}) => ({
      at: createdAt,
      summary: note,
      ...(prescriptionId && {parentId: prescriptionId}),
    }),
    joinTwins,
  },
  orderBy: followUps.dueDate,
  archive: {omit: ['isReminderOwed']},
  fhir: {toResources: rows => rows.map(toServiceRequest)},
};
