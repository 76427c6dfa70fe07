import {useState} from 'react';

import {archiveFile, bundleFile, cashBookFile} from '../../../contract/rules/exportFiles';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {useSessionControl} from '../../features/session/useSession';
import {useToaster} from '../../features/toasts/useToaster';
import {DownloadError} from '../../shared/device/files';
import {useDevice} from '../../shared/device/useDevice';
import {useTranslation} from '../../shared/ui/useTranslation';

// A download goes straight to disk, so only the status of a refusal comes back.
const REFUSALS = new Map([
  [401, 'session_expired'],
  [403, 'access_denied'],
  [409, 'export_running'],
  [503, 'server_busy'],
]);

export const useDownload = () => {
  const {t} = useTranslation('exports');
  const {fileSize} = useFormats();
  const {output} = useDevice();
  const {getToken} = useSessionControl();
  const toaster = useToaster();
  const today = useToday();
  const [receivedSize, setReceivedSize] = useState<string>();

  const showFailure = (status: number | null) => {
    if (status === null || status === 429) {
      toaster.error(t(status ? 'tooOften' : 'cutOff'));
    } else {
      toaster.problem({code: REFUSALS.get(status) ?? 'server_fault'});
    }
  };

  const download = async (path: string, file: {name: string; mimeType: string}) => {
    const onProgress = (bytes: number) => setReceivedSize(fileSize(bytes));
    onProgress(0);
    try {
      if (
        (await output.download({...file, path, token: getToken() ?? '', onProgress})) === 'done'
      ) {
        toaster.success(t('saved', {name: file.name}));
      }
    } catch (error) {
      showFailure(error instanceof DownloadError ? error.status : null);
    }
    setReceivedSize(undefined);
  };

  return {
    /** A sentence, while a download runs. */
    progress: receivedSize && t('received', {size: receivedSize}),
    downloadClinic: () => download('/exports/clinic', archiveFile(today)),
    downloadCashBook: (date: string) =>
      download(`/cashbook/spreadsheet?date=${date}`, cashBookFile(date)),
    downloadPatient: ({id, code}: {id: string; code: string}) =>
      download(`/exports/patients/${id}`, bundleFile(code)),
  };
};
