import {sql} from 'drizzle-orm';

import {clinicScope} from '../../shared/access/accessScope';
import {toCentre, toPatient, toTeam} from '../../shared/events/audiences';
import {ofPatient} from '../../shared/events/changed';
import type {Work} from '../../shared/work/work';
import {centreLinks} from '../centres/tables';
import {type ReportRow, reports} from './tables';

export const markSeen = async (work: Work, report: ReportRow) => {
  const scope = clinicScope(work, report.clinicId);
  await scope.update(reports, report.id, {seenByDoctor: true});
  work.audit('report.seen', report);
  const links = await scope.select(centreLinks, sql`${centreLinks.centreId} = ${report.centreId}`);
  work.emit(
    'order.changed',
    ofPatient({...report, id: report.orderId ?? report.id}),
    toTeam(report.clinicId),
    toPatient(report.patientId),
    ...links.map(({centreId}) => toCentre(centreId)),
  );
};
