import {useState} from 'react';
import {v4 as newId} from 'uuid';

import type {Problem} from '../../../contract/problems/problems';
import {judgeReportFile} from '../../../contract/rules/judgeReportFile';
import {MAX_REPORT_BYTES, MAX_REPORT_MB} from '../../../contract/schemas/reports';
import {toApiError} from '../../features/http/apiError';
import {type NewReport, uploadReport} from '../../features/api/reports/reportWrites';
import {useSend} from '../../features/outbox/useSend';
import {useToaster} from '../../features/toasts/useToaster';
import type {FileContent, PickedFile} from '../../shared/device/files';
import type {ShownProblem} from '../../shared/ui/useProblemText';

export type ReportUpload = ReturnType<typeof useReportUpload>;

/** Judged on the device, so that a bad file is refused before any of it is sent, and offline too. */
const readChecked = async ({name, size, readBytes}: PickedFile): Promise<FileContent | Problem> => {
  const bytes = size > MAX_REPORT_BYTES ? undefined : await readBytes();
  if (!bytes || bytes.length > MAX_REPORT_BYTES) {
    return {code: 'file_too_large', values: {limit: MAX_REPORT_MB}};
  }
  if (bytes.length === 0) {
    return {code: 'file_empty'};
  }
  const judged = judgeReportFile(bytes);
  return 'fault' in judged ? {code: judged.fault} : {name, bytes, mimeType: judged.type};
};

/** One report's file and its sending. `earlierId` names a refused upload that this one replaces. */
export const useReportUpload = (earlierId?: string) => {
  const send = useSend();
  const toaster = useToaster();
  const [id] = useState(() => earlierId ?? newId());
  const [file, setFile] = useState<FileContent>();
  const [problem, setProblem] = useState<ShownProblem>();

  const choose = async (picked: PickedFile) => {
    const read = await readChecked(picked).catch((): Problem => ({code: 'file_not_opened'}));
    setFile('code' in read ? undefined : read);
    setProblem('code' in read ? read : undefined);
    await picked.release();
  };

  /** Resolves with whether the report was sent or queued. A refusal keeps all that was entered. */
  const submit = async (
    report: Omit<NewReport, 'id' | 'fileName' | 'fileSize'>,
    sentText: string,
  ) => {
    setProblem(file ? undefined : {code: 'file_missing'});
    if (!file) {
      return false;
    }
    try {
      if (
        await send(
          uploadReport({...report, id, fileName: file.name, fileSize: file.bytes.length}, file),
        )
      ) {
        toaster.success(sentText);
      }
      return true;
    } catch (error) {
      setProblem(toApiError(error));
      return false;
    }
  };

  return {id, file, problem, choose, submit, remove: () => setFile(undefined)};
};
