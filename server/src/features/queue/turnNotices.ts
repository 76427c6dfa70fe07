import {eq} from 'drizzle-orm';

import {clinicScope} from '../../shared/access/accessScope';
import {toPatient} from '../../shared/events/audiences';
import type {Work} from '../../shared/work/work';
import {readActiveEntries} from './activeEntries';
import type {EntryRow, QueueCall} from './entries';
import {waitEntries} from './tables';

const NEARLY_THERE_AHEAD = 2;

export const tellPatient = (
  work: Work,
  kind: 'twoAhead' | 'yourTurn',
  {id, clinicId, patientId, token}: EntryRow,
) =>
  work.notify(toPatient(patientId), {
    kind,
    clinicId,
    patientId,
    subjectId: id,
    values: {token: String(token)},
  });

const nearlyThere = (queue: EntryRow[]) =>
  queue.filter(entry => entry.status === 'waiting').slice(0, NEARLY_THERE_AHEAD + 1);

/** After a move, tells those who were further back and now have at most two people ahead. */
export const tellThoseNearlyThere = async (
  call: QueueCall,
  doctorId: string,
  before: EntryRow[],
) => {
  const wereFurtherBack = before
    .filter(entry => entry.status === 'waiting')
    .slice(NEARLY_THERE_AHEAD + 1);
  if (wereFurtherBack.length === 0) {
    return;
  }
  for (const entry of nearlyThere(await readActiveEntries(call, doctorId))) {
    if (!entry.wasToldTwoAhead && wereFurtherBack.some(({id}) => id === entry.id)) {
      await clinicScope(call, entry.clinicId).update(waitEntries, eq(waitEntries.id, entry.id), {
        wasToldTwoAhead: true,
      });
      tellPatient(call, 'twoAhead', entry);
    }
  }
};
