import type {ConditionStatus, StopMedicineInput} from '../../../../contract/schemas/chart';
import {changeTags} from '../../cache/tags';
import {toRequest} from '../../http/request';
import {defineWrite} from '../../outbox/defineWrite';

type Entry = {id: string; patientId: string; patientName: string};
type Medicine = Entry & {medicineId: string; name: string};

const describe = (
  action: 'addCondition' | 'changeCondition' | 'addFromElsewhere' | 'stop',
  {patientId, patientName: name}: Entry,
  what: string,
) =>
  ({
    title: {key: `chart:writes.${action}`, values: {name, what}},
    refreshes: changeTags('Chart', patientId),
    fix: {screen: 'PatientDetail', params: {patientId}},
  }) as const;

export const addCondition = defineWrite('addCondition', (input: Entry & {text: string}) => {
  const {id, patientId, text} = input;
  return {
    ...describe('addCondition', input, text),
    ...toRequest('POST /conditions', {id, patientId, text}),
    creates: [id],
    needs: [patientId],
  };
});

export const changeCondition = defineWrite(
  'changeCondition',
  (input: Entry & {text: string; status: ConditionStatus}) => ({
    ...describe('changeCondition', input, input.text),
    ...toRequest('PATCH /conditions/:id', {id: input.id, status: input.status}),
    needs: [input.id],
  }),
);

export const addFromElsewhere = defineWrite(
  'addFromElsewhere',
  (input: Medicine & {dose: string; frequency: string}) => {
    const {id, patientId, medicineId, dose, frequency} = input;
    const $body = {id, medicineId, dose, frequency};
    return {
      ...describe('addFromElsewhere', input, input.name),
      ...toRequest('POST /patients/:id/medicines', {id: patientId, $body}),
      creates: [id],
      needs: [patientId, medicineId],
    };
  },
);

type Stop = Medicine & StopMedicineInput & {prescriptionId: string | null};

export const stopMedicine = defineWrite('stopMedicine', (input: Stop) => {
  const {id, patientId, medicineId, reason, visitId, prescriptionId} = input;
  const $body = {id, medicineId, reason, visitId};
  return {
    ...describe('stop', input, input.name),
    ...toRequest('POST /patients/:id/medicines/stop', {id: patientId, $body}),
    needs: [patientId, medicineId, visitId, prescriptionId].flatMap(each => each ?? []),
  };
});
