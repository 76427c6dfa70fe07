import {toTeam} from '../../shared/events/audiences';
import {ofPatient} from '../../shared/events/changed';
import {type Feature, route} from '../../shared/http/route';
import {factsChanged} from '../patients/hooks';
import {addFromElsewhere, stopMedicine} from './changeMedicines';
import {addCondition, changeCondition, listConditions} from './conditions';
import {buildFirstMedicineLists} from './medicineLists';
import {readChart, readCurrentMedicines} from './readChart';
import {conditionRecord, fromElsewhereRecord, stopRecord} from './record';

export const chartFeature: Feature = {
  routes: [
    route('GET /chart', (call, {query}) => readChart(call, query.patientId)),
    route('GET /conditions', (call, {query}) => listConditions(call, query)),
    route('POST /conditions', (call, {body}) => addCondition(call, body)),
    route('PATCH /conditions/:id', (call, {params, body}) =>
      changeCondition(call, params.id, body.status),
    ),
    route('GET /patients/:id/medicines', (call, {params}) => readCurrentMedicines(call, params.id)),
    route('POST /patients/:id/medicines', (call, {params, body}) =>
      addFromElsewhere(call, params.id, body),
    ),
    route('POST /patients/:id/medicines/stop', (call, {params, body}) =>
      stopMedicine(call, params.id, body),
    ),
  ],
  recordKinds: [conditionRecord, fromElsewhereRecord, stopRecord],
  listeners: [
    factsChanged.listen((work, {id, clinicId}) =>
      work.emit('chart.changed', ofPatient({id}), toTeam(clinicId)),
    ),
  ],
  dataMigrations: [buildFirstMedicineLists],
};
