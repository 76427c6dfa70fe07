import {type Feature, route} from '../../shared/http/route';
import {wasApplied} from '../../shared/idempotency/wasApplied';

export const writesFeature: Feature = {
  routes: [
    route('GET /writes/:key', async (call, {params}) => ({
      isReceived: await wasApplied(call, params.key),
    })),
  ],
};
