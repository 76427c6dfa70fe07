import {toPatient, toTeam} from '../../shared/events/audiences';
import type {Work} from '../../shared/work/work';
import type {FollowUpRow} from './tables';

export const announceFollowUp = (work: Work, followUp: FollowUpRow) => {
  const {id, clinicId, patientId, status, dueDate} = followUp;
  work.audit(`followUp.${status}`, followUp, dueDate);
  work.emit('followup.changed', id, toTeam(clinicId), toPatient(patientId));
};
