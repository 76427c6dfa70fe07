import {type Feature, route} from '../../shared/http/route';
import {listRecall} from './listRecall';

export const recallFeature: Feature = {
  routes: [route('GET /recall', (call, {query}) => listRecall(call, query))],
};
