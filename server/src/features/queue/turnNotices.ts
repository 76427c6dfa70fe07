import {millisecondsInMinute} from 'date-fns/constants';

import {clinicScope} from '../../shared/access/accessScope';
import {toPatient} from '../../shared/events/audiences';
import type {ClinicCall} from '../../shared/http/call';
import type {Work} from '../../shared/work/work';
import {readActiveEntries} from './activeEntries';
import type {EntryRow} from './entries';
import {waitEntries} from './tables';

const NEAR_FRONT_AHEAD = 2;
const TURN_NEWS_MS = 5 * millisecondsInMinute;

/** After a move that waited on a device, the patient may well have been seen already. */
export const isTooLateToTell = ({now, doneAt}: Work) =>
  now.getTime() - Date.parse(doneAt) > TURN_NEWS_MS;

export const notifyPatient = (work: Work, kind: 'twoAhead' | 'yourTurn', entry: EntryRow) =>
  work.notify(kind, entry, [toPatient(entry.patientId)], {token: String(entry.token)});

const nearFront = (queue: EntryRow[]) =>
  queue.filter(entry => entry.status === 'waiting').slice(0, NEAR_FRONT_AHEAD + 1);

/** After a move, tells those who were further back and now have at most two people ahead. */
export const notifyMovedUp = async (
  work: Work,
  before: EntryRow[],
  readAfter: () => Promise<EntryRow[]>,
) => {
  const wereFurtherBack = before
    .filter(entry => entry.status === 'waiting')
    .slice(NEAR_FRONT_AHEAD + 1);
  if (wereFurtherBack.length === 0 || isTooLateToTell(work)) {
    return;
  }
  for (const entry of nearFront(await readAfter())) {
    if (!entry.wasToldTwoAhead && wereFurtherBack.some(({id}) => id === entry.id)) {
      await clinicScope(work, entry.clinicId).update(waitEntries, entry.id, {
        wasToldTwoAhead: true,
      });
      notifyPatient(work, 'twoAhead', entry);
    }
  }
};

export const notifyNearFront = (call: ClinicCall, doctorId: string, before: EntryRow[]) =>
  notifyMovedUp(call, before, () => readActiveEntries(call, doctorId));
