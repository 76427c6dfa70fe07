import {clinicScope} from '../../shared/access/accessScope';
import {toTeam} from '../../shared/events/audiences';
import type {Work} from '../../shared/work/work';
import {type ReportRow, reports} from './tables';

export const markSeen = async (work: Work, report: ReportRow) => {
  await clinicScope(work, report.clinicId).update(reports, report.id, {seenByDoctor: true});
  work.audit('report.seen', report);
  work.emit('order.changed', report.orderId ?? report.id, toTeam(report.clinicId));
};
