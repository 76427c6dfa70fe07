import {ReadableStream} from 'node:stream/web';

import {streamFile} from '../../shared/files/streamFile';
import type {Call} from '../../shared/http/call';
import {runWork} from '../../shared/work/startWork';
import {markSeen} from './markSeen';
import {findReport} from './readReports';
import type {ReportRow} from './tables';

/**
 * A report counts as seen once all of it has gone to a doctor, so a broken download leaves it new.
 * Only the doctor's device knows whether an encrypted one opened.
 */
async function* deliver(
  call: Call,
  report: ReportRow,
  first: Buffer[],
  rest: AsyncIterable<Buffer>,
) {
  try {
    yield* first;
    yield* rest;
  } catch (error) {
    call.services.logger.error({error}, 'download failed');
    call.http.env.outgoing.destroy();
    return;
  }
  if (call.actor.role === 'doctor' && !report.seenByDoctor && !report.isEncrypted) {
    await runWork(call.services, work => markSeen(work, report), call.actor);
  }
}

export const openReportFile = async (call: Call, id: string) => {
  const report = await findReport(call, id);
  const pieces = streamFile(call.services, report);
  // Read ahead of the reply, so that a sick store gives a status and no opening is logged.
  const {value: first} = await pieces.next();
  call.audit('report.opened', report);
  return new Response(ReadableStream.from(deliver(call, report, first ? [first] : [], pieces)), {
    headers: {
      'content-type': report.fileType,
      'transfer-encoding': 'chunked',
      'content-disposition': `attachment; filename*=UTF-8''${encodeURIComponent(report.fileName)}`,
    },
  });
};
