import {type Feature, route} from '../../shared/http/route';
import {announceEdit} from './announceEdit';
import {changeAllergies} from './changeAllergies';
import {editPatient} from './editPatient';
import {findPatient} from './findPatient';
import {patientEdited} from './hooks';
import {listPatientChanges} from './listPatientChanges';
import {listPatients} from './listPatients';
import {patientRecord} from './record';
import {registerPatient} from './registerPatient';
import {fillSoundKeys} from './soundKeyRows';

export const patientsFeature: Feature = {
  routes: [
    route('GET /patients', {
      searchText: ({query}) => query.q,
      handle: (call, {query}) => listPatients(call, query),
    }),
    route('GET /patients/changes', (call, {query}) => listPatientChanges(call, query)),
    route('POST /patients', (call, {body}) => registerPatient(call, body)),
    route('GET /patients/:id', (call, {params}) => findPatient(call, params.id)),
    route('PATCH /patients/:id', (call, {params, body}) => editPatient(call, params.id, body)),
    route('POST /patients/:id/allergies', (call, {params, body}) =>
      changeAllergies(call, params.id, body),
    ),
  ],
  dataMigrations: [fillSoundKeys],
  recordKinds: [patientRecord],
  listeners: [patientEdited.listen(announceEdit)],
};
