import {type Feature, route} from '../../shared/http/route';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {safetyKnowledge} from '../medicines/catalogue';
import {correctLabValue, markLabValueInError} from './changeLabValues';
import {listCriticalInQueue} from './criticalValues';
import {listVitalsInDanger} from './dangerousVitals';
import {listLabValues} from './listLabValues';
import {listVitals} from './listVitals';
import {vitalsRecord} from './record';
import {recordLabValues} from './recordLabValues';
import {markEnteredInError, recordVitals} from './recordVitals';

export const observationsFeature: Feature = {
  routes: [
    route('POST /vitals', (call, {body}) => recordVitals(call, body)),
    route('GET /vitals', (call, {query}) => listVitals(call, query)),
    route('DELETE /vitals/:id', (call, {params}) => markEnteredInError(call, params.id)),
    route('GET /vitals/dangerous', async (call, {query}) => ({
      items: await listVitalsInDanger(call, query.include === 'everyone'),
      criticalValues: await listCriticalInQueue(call),
      nextCursor: null,
    })),
    route('GET /lab-tests', {isConstant: true, handle: () => safetyKnowledge}),
    route('POST /observations', async (call, {body}) =>
      foundOrDenied(await recordLabValues(call, {...body, values: [body]})),
    ),
    route('POST /observations/batch', async (call, {body}) => ({
      items: await recordLabValues(call, body),
      nextCursor: null,
    })),
    route('GET /observations', (call, {query}) => listLabValues(call, query)),
    route('PATCH /observations/:id', (call, {params, body}) =>
      correctLabValue(call, params.id, body),
    ),
    route('DELETE /observations/:id', (call, {params}) => markLabValueInError(call, params.id)),
  ],
  recordKinds: [vitalsRecord],
};
