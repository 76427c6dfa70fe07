import type {LabValue} from '../../../../contract/schemas/labValues';
import {changeTags} from '../../cache/tags';
import {toRequest} from '../../http/request';
import {defineWrite} from '../../outbox/defineWrite';
import {toTypedValue} from '../reports/reportWrites';

type PaperInput = {patientId: string; patientName: string; values: LabValue[]};
type ValueInput = {value: LabValue; patientName: string};

export const recordLabValues = defineWrite(
  'recordLabValues',
  ({patientId, patientName, values}: PaperInput) => ({
    ...toRequest('POST /observations/batch', {
      patientId,
      orderId: values[0]?.orderId ?? undefined,
      takenOn: values[0]?.takenOn,
      values: values.map(toTypedValue),
    }),
    creates: values.map(({id}) => id),
    needs: [patientId],
    refreshes: changeTags('LabValue', patientId),
    title: {key: 'labs:writes.record', values: {name: patientName}},
  }),
);

export const correctLabValue = defineWrite(
  'correctLabValue',
  ({value, patientName}: ValueInput) => ({
    ...toRequest('PATCH /observations/:id', {...toTypedValue(value), takenOn: value.takenOn}),
    needs: [value.id],
    refreshes: changeTags('LabValue', value.patientId),
    title: {key: 'labs:writes.correct', values: {name: patientName, test: value.test}},
  }),
);

export const removeLabValue = defineWrite('removeLabValue', ({value, patientName}: ValueInput) => ({
  ...toRequest('DELETE /observations/:id', {id: value.id}),
  needs: [value.id],
  refreshes: changeTags('LabValue', value.patientId),
  title: {key: 'labs:writes.remove', values: {name: patientName, test: value.test}},
}));
