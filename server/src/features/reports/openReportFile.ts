import {ReadableStream} from 'node:stream/web';

import {clinicScope} from '../../shared/access/accessScope';
import {toTeam} from '../../shared/events/audiences';
import {streamFile} from '../../shared/files/storedFiles';
import type {Call} from '../../shared/http/call';
import {runWork} from '../../shared/work/startWork';
import {findReport} from './readReports';
import {type ReportRow, reports} from './tables';

const markSeen = ({services, actor}: Call, report: ReportRow) =>
  runWork(
    services,
    async work => {
      await clinicScope(work, report.clinicId).update(reports, report.id, {
        seenByDoctor: true,
      });
      work.audit('report.seen', report);
      work.emit('order.changed', report.orderId ?? report.id, toTeam(report.clinicId));
    },
    actor,
  );

/** A report counts as seen once all of it has gone to a doctor, so a broken download leaves it new. */
async function* deliver(call: Call, report: ReportRow) {
  yield* streamFile(call.unscopedDb, report);
  if (call.actor.role === 'doctor' && !report.seenByDoctor) {
    await markSeen(call, report);
  }
}

export const openReportFile = async (call: Call, id: string) => {
  const report = await findReport(call, id);
  call.audit('report.opened', report);
  return new Response(ReadableStream.from(deliver(call, report)), {
    headers: {
      'content-type': report.fileType,
      'content-disposition': `attachment; filename*=UTF-8''${encodeURIComponent(report.fileName)}`,
    },
  });
};
