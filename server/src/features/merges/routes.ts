import {type Feature, route} from '../../shared/http/route';
import {listMerges} from './listMerges';
import {mergePatients} from './mergePatients';
import {listAdditions} from './planUndo';
import {undoMerge} from './undoMerge';

export const mergesFeature: Feature = {
  routes: [
    route('POST /merges', (call, {body}) => mergePatients(call, body)),
    route('GET /merges', (call, {query}) => listMerges(call, query.patientId)),
    route('GET /merges/:id/additions', (call, {params}) => listAdditions(call, params.id)),
    route('POST /merges/:id/undo', (call, {params, body}) =>
      undoMerge(call, params.id, body.owners),
    ),
  ],
};
