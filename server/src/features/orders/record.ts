import type {ServiceRequest} from '@medplum/fhirtypes';

import {ifAny, referTo, serviceRequest} from '../../shared/fhir/elements';
import type {RecordKind} from '../../shared/records/recordKind';
import {visitRecord} from '../visits/record';
import {orders} from './tables';

const FHIR_STATUSES = {
  ordered: 'active',
  received: 'active',
  resulted: 'completed',
  cancelled: 'revoked',
} as const;

const toServiceRequest = (order: typeof orders.$inferSelect): ServiceRequest => ({
  ...serviceRequest(order),
  status: FHIR_STATUSES[order.status],
  intent: 'order',
  code: {text: order.testType},
  performer: ifAny(order.centreId, id => [referTo('Organization', id)]),
});

export const orderRecord: RecordKind<typeof orders> = {
  table: orders,
  parent: {kind: visitRecord, column: orders.visitId},
  event: 'order.changed',
  auditSubject: 'order',
  merge: {describe: row => ({at: row.createdAt, summary: row.testType})},
  orderBy: orders.createdAt,
  archive: {},
  fhir: {toResources: rows => rows.map(toServiceRequest)},
};
