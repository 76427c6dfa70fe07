import {addMinutes} from 'date-fns/addMinutes';

import {placeAmong} from '../../../../contract/rules/hours/placement';
import type {WaitEntry} from '../../../../contract/schemas/queue';
import {clinicScope} from '../../shared/access/accessScope';
import type {ClinicCall} from '../../shared/http/call';
import {readActiveEntries} from './activeEntries';
import {NEAR_FRONT_AHEAD} from './entries';
import {waitEntries} from './tables';

/** Moves an entry that has just joined the end of a locked queue to its place among the bookings. */
export const placeEntry = async (call: ClinicCall, entry: WaitEntry, bookedFor?: string) => {
  const {clinicId, clinic} = call.actor;
  const {avgConsultMin} = clinic;
  const others = (await readActiveEntries(call, entry.doctorId)).filter(({id}) => id !== entry.id);
  const waiting = others.filter(({status}) => status === 'waiting');
  const freeAt = addMinutes(call.now, entry.estimatedWaitMin - entry.peopleAhead * avgConsultMin);
  const peopleAhead = placeAmong(waiting, {...entry, bookedFor}, {freeAt, avgConsultMin});
  const next = waiting[peopleAhead];
  if (next || bookedFor) {
    const previous = next && others[others.indexOf(next) - 1];
    await clinicScope(call, clinicId).update(waitEntries, entry.id, {
      bookedFor,
      wasToldTwoAhead: peopleAhead <= NEAR_FRONT_AHEAD,
      orderKey: next && (next.orderKey + (previous?.orderKey ?? next.orderKey - 1)) / 2,
    });
  }
};
