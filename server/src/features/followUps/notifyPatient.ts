import type {Work} from '../../shared/work/work';
import {type DateNotice, type DateNoticeKind, notifyOfDate} from '../notices/notifyOfDate';

type FollowUpNotice = Omit<DateNotice, 'subject'> & {
  followUp: {id: string; dueDate: string; doctorName?: string};
};

export const notifyPatient = (
  work: Work,
  kind: Extract<DateNoticeKind, `followUp${string}`>,
  {followUp: {id, dueDate, doctorName}, ...notice}: FollowUpNotice,
) => notifyOfDate(work, kind, {...notice, subject: {id, date: dueDate, doctorName}});
