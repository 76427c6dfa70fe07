import {isTransient, toApiError} from '../../http/apiError';
import {useImportQuery} from './importsApi';

const POLL_MS = 700;

/** Follows an import until it ends. */
export const useImportProgress = (id: string) => {
  const {currentData, error} = useImportQuery({id});
  const mayBeRunning = currentData
    ? currentData.status === 'running'
    : isTransient(toApiError(error));
  return useImportQuery({id}, {pollingInterval: mayBeRunning ? POLL_MS : 0});
};
