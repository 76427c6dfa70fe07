import {eq} from 'drizzle-orm';

import {isActive} from '../../../../contract/rules/queue/moves';
import {type AccessScope, clinicScope} from '../../shared/access/accessScope';
import {reversibly} from '../../shared/records/reversibleChanges';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import type {Work} from '../../shared/work/work';
import {clinics} from '../clinics/tables';
import type {PatientRow} from '../patients/tables';
import {visits} from '../visits/tables';
import {selectActive} from './activeEntries';
import {announceEntry} from './announceEntry';
import {closeEntriesBefore} from './closeOvernight';
import {type EntryRow, queueDates} from './entries';
import {entryStatusChanged} from './hooks';
import {waitEntries} from './tables';
import {notifyMovedUp} from './turnNotices';

/** A consultation under way keeps its open visit, and an undo puts the patient back to wait. */
const takeOut = async (work: Work, scope: AccessScope, entry: EntryRow) => {
  const queue = await selectActive(scope, entry);
  await reversibly(scope, waitEntries, 'death').update(
    {...entry, status: 'waiting', calledAt: null},
    {status: 'removed', calledAt: null, closedAt: work.at},
  );
  announceEntry(work, entry, 'removed');
  await notifyMovedUp(work, queue);
  await entryStatusChanged.run(work, {
    entries: [{...entry, status: 'removed'}],
    before: entry.status,
  });
};

const isStillToBeSeen = async (scope: AccessScope, entry: EntryRow) =>
  (await selectActive(scope, entry)).every(({patientId}) => patientId !== entry.patientId) &&
  (!entry.visitId || (await scope.find(visits, entry.visitId)).status === 'open');

/** A death takes the patient out of every queue. Undone on the same day, it gives back their places. */
export const applyDeathToQueues = async (work: Work, {id, clinicId, diedOn}: PatientRow) => {
  const scope = clinicScope(work, clinicId);
  const {timezone} = foundOrDenied(
    await work.unscopedDb.select().from(clinics).where(eq(clinics.id, clinicId)),
  );
  const {openFrom} = queueDates(timezone, work.now);
  await closeEntriesBefore(work, openFrom, {clinicId});
  const entries = await scope.select(waitEntries, eq(waitEntries.patientId, id));
  if (diedOn) {
    for (const entry of entries.filter(isActive)) {
      await takeOut(work, scope, entry);
    }
  } else {
    const restored = await reversibly(scope, waitEntries, 'death').revert(
      entries,
      async entry => entry.date >= openFrom && isStillToBeSeen(scope, entry),
    );
    restored.forEach(entry => announceEntry(work, entry, 'restored'));
    await entryStatusChanged.run(work, {entries: restored, before: 'removed'});
  }
};
