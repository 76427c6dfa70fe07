import {type Feature, route} from '../../shared/http/route';
import {readSummary} from './readSummary';

export const summaryFeature: Feature = {
  routes: [route('GET /summary', (call, {query}) => readSummary(call, query))],
};
