import {toPatient, toTeam} from '../../shared/events/audiences';
import {ofPatient} from '../../shared/events/changed';
import type {Work} from '../../shared/work/work';
import type {FollowUpRow} from './tables';

export const announceFollowUp = (work: Work, followUp: FollowUpRow) => {
  const {id, clinicId, patientId, status, dueDate} = followUp;
  work.audit(`followUp.${status}`, followUp, dueDate);
  work.emit('followup.changed', ofPatient({id, patientId}), toTeam(clinicId), toPatient(patientId));
};
