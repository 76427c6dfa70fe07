import type {Vitals} from '../../../../contract/schemas/visits';
import {changeTags} from '../../cache/tags';
import {toRequest} from '../../http/request';
import {defineWrite} from '../../outbox/defineWrite';

type VitalsInput = {vitals: Vitals; patientName: string};

export const recordVitals = defineWrite('recordVitals', ({vitals, patientName}: VitalsInput) => ({
  ...toRequest('POST /vitals', vitals),
  creates: [vitals.id],
  needs: [vitals.patientId],
  refreshes: [...changeTags('Vitals', vitals.patientId), 'Danger'],
  title: {key: 'prescribing:writes.vitals', values: {name: patientName}},
}));

export const removeVitals = defineWrite('removeVitals', ({vitals, patientName}: VitalsInput) => ({
  ...toRequest('DELETE /vitals/:id', {id: vitals.id}),
  needs: [vitals.id],
  refreshes: [...changeTags('Vitals', vitals.patientId), 'Danger'],
  title: {key: 'prescribing:writes.removeVitals', values: {name: patientName}},
}));
