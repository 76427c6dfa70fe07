import * as z from 'zod';

import {type Problem, problem} from '../../../contract/problems/problems';
import {detectReportFile, isEncryptedPdf} from '../../../contract/rules/detectReportFile';
import {MAX_REPORT_BYTES, MAX_REPORT_MB} from '../../../contract/schemas/reports';
import {type NewReport, uploadReport} from '../../features/api/reports/reportWrites';
import type {FileContent, PickedFile} from '../../shared/device/files';

/** The content is behind a function, or react-hook-form would walk every byte on each change. */
export type ReportFile = {
  name: string;
  size: number;
  isEncrypted: boolean;
  read: () => FileContent;
};

export const reportFileInput = z
  .custom<ReportFile | null>()
  .pipe(z.custom<ReportFile>(Boolean, problem('file_missing')));

/** Checked on the device, so that a bad file is refused before it is sent, and offline too. */
export const readReportFile = async ({
  name,
  size,
  readBytes,
}: PickedFile): Promise<ReportFile | Problem> => {
  const bytes = size > MAX_REPORT_BYTES ? undefined : await readBytes();
  if (!bytes || bytes.length > MAX_REPORT_BYTES) {
    return {code: 'file_too_large', values: {limit: MAX_REPORT_MB}};
  }
  if (bytes.length === 0) {
    return {code: 'file_empty'};
  }
  const detected = detectReportFile(bytes);
  return 'fault' in detected
    ? {code: detected.fault}
    : {
        name,
        size: bytes.length,
        isEncrypted: detected.type === 'application/pdf' && isEncryptedPdf(bytes),
        read: () => ({name, bytes, mimeType: detected.type}),
      };
};

export const toUpload = ({
  file,
  ...report
}: Omit<NewReport, 'fileName' | 'fileSize'> & {file: ReportFile}) =>
  uploadReport({...report, fileName: file.name, fileSize: file.size}, file.read());
