import * as z from 'zod';

import {type Problem, problem} from '../../../contract/problems/problems';
import {detectReportFile, isEncryptedPdf} from '../../../contract/rules/detectReportFile';
import {MAX_REPORT_BYTES, MAX_REPORT_MB} from '../../../contract/schemas/reports';
import {type NewReport, uploadReport} from '../../features/api/reports/reportWrites';
import {keepFile, type KeptFile, readKeptFile} from '../../features/drafts/keptFiles';
import {useSend} from '../../features/outbox/useSend';
import {useAppDispatch} from '../../features/redux/hooks';
import type {AppThunk} from '../../features/redux/storeTypes';
import type {FileContent, PickedFile} from '../../shared/device/files';

export type ReportFile = KeptFile & {isEncrypted: boolean};

export const reportFileInput = z
  .custom<ReportFile | null>()
  .pipe(z.custom<ReportFile>(Boolean, problem('file_missing')));

/** Checked on the device, so that a bad file is refused before it is sent, and offline too. */
const readReportFile = async ({
  name,
  size,
  readBytes,
}: PickedFile): Promise<FileContent | Problem> => {
  const bytes = size > MAX_REPORT_BYTES ? undefined : await readBytes();
  if (!bytes || bytes.length > MAX_REPORT_BYTES) {
    return {code: 'file_too_large', values: {limit: MAX_REPORT_MB}};
  }
  if (bytes.length === 0) {
    return {code: 'file_empty'};
  }
  const detected = detectReportFile(bytes);
  return 'fault' in detected ? {code: detected.fault} : {name, bytes, mimeType: detected.type};
};

export const keepReportFile =
  (picked: PickedFile): AppThunk<Promise<ReportFile | Problem>> =>
  async dispatch => {
    const content = await readReportFile(picked);
    if ('code' in content) {
      return content;
    }
    const isEncrypted = content.mimeType === 'application/pdf' && isEncryptedPdf(content.bytes);
    return {...dispatch(keepFile(content)), isEncrypted};
  };

type EnteredReport = Omit<NewReport, 'fileName' | 'fileSize'> & {file: ReportFile};

export const useUpload = () => {
  const dispatch = useAppDispatch();
  const send = useSend();
  return async ({file, ...report}: EnteredReport) => {
    const content = await dispatch(readKeptFile(file));
    return send(uploadReport({...report, fileName: file.name, fileSize: file.size}, content));
  };
};
