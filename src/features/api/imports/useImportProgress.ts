import {useImportQuery} from './importsApi';

const POLL_MS = 700;

/** Follows an import until it ends. */
export const useImportProgress = (id: string) => {
  const {currentData} = useImportQuery(id);
  return useImportQuery(id, {pollingInterval: currentData?.status === 'running' ? POLL_MS : 0});
};
