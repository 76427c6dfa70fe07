import type {Report} from '../../../../contract/schemas/reports';
import {defineWrite} from '../../outbox/defineWrite';
import {changeTags} from '../../cache/tags';

export type NewReport = Pick<
  Report,
  | 'id'
  | 'orderId'
  | 'patientId'
  | 'patientName'
  | 'title'
  | 'summary'
  | 'isUrgent'
  | 'fileName'
  | 'fileSize'
>;

const tagsOf = (patientId: string) => [
  ...changeTags('Report', patientId),
  ...changeTags('Order', patientId),
];

/** A centre's result or, with no order, a report from outside. */
export const uploadReport = defineWrite<NewReport, Report>(
  'uploadReport',
  ({id, orderId, patientId, patientName, title, summary, isUrgent}) => ({
    method: 'POST',
    path: orderId ? `/orders/${orderId}/report` : '/reports',
    body: orderId ? {id, summary, isUrgent} : {id, summary, patientId, title},
    needs: [patientId],
    slot: `report:${id}`,
    refreshes: tagsOf(patientId),
    title: {key: 'centres:writes.upload', values: {name: patientName, test: title}},
    caveat: {key: 'centres:writes.doctorNotTold'},
    fix: orderId ? {screen: 'Order', params: {orderId}} : undefined,
  }),
);

export const withdrawReport = defineWrite<{report: Report; reason: string}, Report>(
  'withdrawReport',
  ({report, reason}) => ({
    method: 'POST',
    path: `/reports/${report.id}/withdrawal`,
    body: {reason},
    slot: `withdraw:${report.id}`,
    refreshes: tagsOf(report.patientId),
    title: {key: 'centres:writes.withdraw', values: {name: report.patientName, test: report.title}},
    caveat: {key: 'centres:writes.stillOpen'},
  }),
);
