import {toCentre, toLobby, toTeam} from '../../../shared/events/audiences';
import type {Work} from '../../../shared/work/work';
import {findConcernedClinicIds, type Place} from '../places';

/** Tells open apps that the people of a clinic or centre have changed. */
export const announceMembers = async (work: Work, place: Place) => {
  const {clinicId, centreId} = place;
  if (centreId) {
    work.emit('centre.changed', centreId, toCentre(centreId));
    for (const linkedId of await findConcernedClinicIds(work, place)) {
      work.emit('centre.changed', centreId, toTeam(linkedId));
    }
  } else if (clinicId) {
    work.emit('clinic.changed', clinicId, toTeam(clinicId), toLobby(clinicId));
  }
};
