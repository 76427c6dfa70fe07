import type {LabValue} from '../../../../contract/schemas/labValues';
import type {Report} from '../../../../contract/schemas/reports';
import {toRequest} from '../../http/request';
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
> & {
  values?: LabValue[];
  /** The order for any lab that a report from outside answers. */
  answeredOrderId?: string;
};

/** Leaves out what the device worked out in order to show the value before it is sent. */
export const toTypedValue = ({id, test, value, unit, range}: LabValue) => ({
  id,
  test,
  value,
  unit,
  range,
});

const tagsOf = (patientId: string) => [
  ...changeTags('Report', patientId),
  ...changeTags('Order', patientId),
  ...changeTags('LabValue', patientId),
];

/** A centre's result or, with no order, a report from outside. */
export const uploadReport = defineWrite(
  'uploadReport',
  ({
    id,
    orderId,
    patientId,
    patientName,
    title,
    summary,
    isUrgent,
    values = [],
    answeredOrderId,
  }: NewReport) => {
    const parts = {id, summary, values: JSON.stringify(values.map(toTypedValue))};
    return {
      ...(orderId
        ? toRequest('POST /orders/:id/report', {id: orderId, $body: {...parts, isUrgent}})
        : toRequest('POST /reports', {
            ...parts,
            patientId,
            title,
            orderId: answeredOrderId,
            takenOn: values[0]?.takenOn,
          })),
      creates: values.map(value => value.id),
      needs: [patientId],
      slot: `report:${id}`,
      refreshes: tagsOf(patientId),
      title: {key: 'centres:writes.upload', values: {name: patientName, test: title}},
      caveat: {key: 'centres:writes.doctorNotTold'},
      fix: orderId ? {screen: 'Order', params: {orderId}} : undefined,
    };
  },
);

export const withdrawReport = defineWrite(
  'withdrawReport',
  ({report, reason}: {report: Report; reason: string}) => ({
    ...toRequest('POST /reports/:id/withdrawal', {id: report.id, reason}),
    slot: `withdraw:${report.id}`,
    refreshes: tagsOf(report.patientId),
    title: {key: 'centres:writes.withdraw', values: {name: report.patientName, test: report.title}},
    caveat: {key: 'centres:writes.stillOpen'},
  }),
);

export const markReportSeen = defineWrite(
  'markReportSeen',
  ({id, patientId}: Pick<Report, 'id' | 'patientId'>) => ({
    ...toRequest('POST /reports/:id/seen', {id}),
    slot: `seen:${id}`,
    refreshes: tagsOf(patientId),
  }),
);
