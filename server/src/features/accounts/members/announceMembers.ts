import {toCentre, toWaitingRoom, toTeam} from '../../../shared/events/audiences';
import type {Work} from '../../../shared/work/work';
import {findAffectedClinicIds, type Organisation} from '../organisations';

/** Tells open apps that the people of a clinic or centre have changed. */
export const announceMembers = async (work: Work, organisation: Organisation) => {
  const {clinicId, centreId} = organisation;
  if (centreId) {
    work.emit('centre.changed', centreId, toCentre(centreId));
    for (const linkedId of await findAffectedClinicIds(work, organisation)) {
      work.emit('centre.changed', centreId, toTeam(linkedId));
    }
  } else if (clinicId) {
    work.emit('clinic.changed', clinicId, toTeam(clinicId), toWaitingRoom(clinicId));
  }
};
