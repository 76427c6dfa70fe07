import {clinicScope} from '../../shared/access/accessScope';
import {type Feature, route} from '../../shared/http/route';
import {deathChanged, deathChanging, patientEdited} from '../patients/hooks';
import {visitFinishing} from '../visits/hooks';
import {announceEntriesOf} from './announceEntry';
import {applyDeathToQueues} from './applyDeath';
import {changeEntry} from './changeEntry';
import {checkIn} from './checkIn';
import {closeEntryOfVisit} from './closeEntryOfVisit';
import {closeOvernight} from './closeOvernight';
import {lockQueues} from './lockQueues';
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
  listeners: [
    deathChanging.listen((work, {clinicId}) => lockQueues(clinicScope(work, clinicId))),
    deathChanged.listen(applyDeathToQueues),
    patientEdited.listen(announceEntriesOf),
    visitFinishing.listen(closeEntryOfVisit),
  ],
};
