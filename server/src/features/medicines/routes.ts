import type {TeamCall} from '../../shared/http/call';
import {type Feature, route} from '../../shared/http/route';
import {accessDenied} from '../../shared/refusals/Refusal';
import {safetyKnowledge} from './catalogue';
import {createMedicine} from './createMedicine';
import {editMedicine} from './editMedicine';
import {listMedicineChanges} from './listMedicineChanges';
import {listMedicines} from './listMedicines';

const asDoctorOrAdmin = (call: TeamCall) => {
  if (call.actor.role !== 'doctor' && !call.actor.isAdmin) {
    throw accessDenied();
  }
  return call;
};

export const medicinesFeature: Feature = {
  routes: [
    route('GET /medicines', (call, {query}) => listMedicines(call, query)),
    route('GET /medicines/changes', (call, {query}) => listMedicineChanges(call, query)),
    route('GET /medicines/knowledge', {isConstant: true, handle: () => safetyKnowledge}),
    route('POST /medicines', (call, {body}) => createMedicine(asDoctorOrAdmin(call), body)),
    route('PATCH /medicines/:id', (call, {params, body}) =>
      editMedicine(asDoctorOrAdmin(call), params.id, body),
    ),
  ],
};
