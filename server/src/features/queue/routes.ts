import {type Feature, route} from '../../shared/http/route';
import {changeEntry} from './changeEntry';
import {checkIn} from './checkIn';
import {closeOvernight} from './closeOvernight';
import {readQueue} from './readQueue';

export const queueFeature: Feature = {
  routes: [
    route('GET /queue', async (call, {query}) => ({
      items: await readQueue(call, query),
      nextCursor: null,
    })),
    route('POST /waitlist/checkin', (call, {body}) => checkIn(call, body)),
    route('PATCH /waitlist/:id', (call, {params, body}) => changeEntry(call, params.id, body)),
  ],
  sweeps: [closeOvernight],
};
