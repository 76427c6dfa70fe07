import {correctLabValueInput} from '../../../../contract/schemas/labValues';
import {MEASURES} from '../../../../contract/schemas/measures';
import {type Feature, route} from '../../shared/http/route';
import {listConditionChanges} from './listConditionChanges';
import {labValueRecord, vitalsRecord} from '../observations/record';
import {listCorrections} from './listCorrections';
import {listVisitChanges} from './listVisitChanges';

export const historyFeature: Feature = {
  routes: [
    route('GET /conditions/:id/history', (call, {params}) => listConditionChanges(call, params.id)),
    route('GET /visits/:id/history', (call, {params}) => listVisitChanges(call, params.id)),
    route('GET /vitals/:id/history', (call, {params}) =>
      listCorrections(call, vitalsRecord, params.id, MEASURES),
    ),
    route('GET /observations/:id/history', (call, {params}) =>
      listCorrections(call, labValueRecord, params.id, correctLabValueInput.keyof().options),
    ),
  ],
};
