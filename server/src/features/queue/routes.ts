import {type Feature, route} from '../../shared/http/route';
import {patientEdited} from '../patients/hooks';
import {visitFinishing} from '../visits/hooks';
import {announceEntriesOf} from './announceEntry';
import {changeEntry} from './changeEntry';
import {checkIn} from './checkIn';
import {closeEntryOfVisit} from './closeEntryOfVisit';
import {closeOvernight} from './closeOvernight';
import {readQueue} from './readQueue';
import {waitEntryRecord} from './record';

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
  recordKinds: [waitEntryRecord],
  listeners: [patientEdited.listen(announceEntriesOf), visitFinishing.listen(closeEntryOfVisit)],
};
