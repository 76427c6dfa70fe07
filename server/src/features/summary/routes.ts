import {TEAM} from '../../../../contract/schemas/accounts';
import {summaryQuery, summarySchema} from '../../../../contract/schemas/summary';
import {type Feature, route} from '../../shared/http/route';
import {readSummary} from './readSummary';

export const summaryFeature: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/summary',
      summary: "Sum up the clinic's day or month",
      allow: TEAM,
      adminOnly: true,
      query: summaryQuery,
      reply: summarySchema,
      handle: (call, {query}) => readSummary(call, query),
    }),
  ],
};
