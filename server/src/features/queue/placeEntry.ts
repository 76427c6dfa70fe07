import {addMinutes} from 'date-fns/addMinutes';

import {isEarly, placeAmong} from '../../../../contract/rules/hours/placement';
import type {WaitEntry} from '../../../../contract/schemas/queue';
import {clinicScope} from '../../shared/access/accessScope';
import type {ClinicCall} from '../../shared/http/call';
import {readActiveEntries} from './activeEntries';
import {announcePlace} from './announceEntry';
import {NEAR_FRONT_AHEAD} from './entries';
import {saveOrder} from './reorderEntry';
import {waitEntries} from './tables';

/** Moves an entry that has just joined the end of a locked queue to its place among the bookings. */
export const placeEntry = async (call: ClinicCall, entry: WaitEntry, bookedFor?: string | null) => {
  const {clinicId, clinic} = call.actor;
  const {avgConsultMin} = clinic;
  const scope = clinicScope(call, clinicId);
  const queue = await readActiveEntries(call, entry.doctorId);
  const waiting = queue.filter(({id, status}) => id !== entry.id && status === 'waiting');
  const freeAt = addMinutes(call.now, entry.estimatedWaitMin - entry.peopleAhead * avgConsultMin);
  const peopleAhead = placeAmong(waiting, {...entry, bookedFor}, {freeAt, avgConsultMin});
  const next = waiting[peopleAhead];
  if (next) {
    await saveOrder(scope, queue, entry.id, next.id);
  }
  if (next || bookedFor) {
    announcePlace(call, entry);
    await scope.update(waitEntries, entry.id, {
      bookedFor,
      wasToldTwoAhead: peopleAhead <= NEAR_FRONT_AHEAD && !isEarly({bookedFor}, call.now),
    });
  }
};
