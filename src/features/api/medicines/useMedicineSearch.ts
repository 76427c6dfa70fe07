import {useEffect, useMemo} from 'react';

import {useAppSelector} from '../../redux/hooks';
import {toApiError} from '../../http/apiError';
import {useRecordSource} from '../../cache/useSource';
import {medicinesApi, useMedicineListQuery} from './medicinesApi';
import {searchOf} from './searchOf';
import {selectMedicineOverlay} from './selectMedicines';

const ASK_SERVER_AFTER_MS = 400;

/** Searches the device's list. The server is asked only while that has nothing to offer. */
export const useMedicineSearch = (query: string, limit = 30, ageYears?: number) => {
  const read = useMedicineListQuery();
  const source = useRecordSource(read);
  const overlay = useAppSelector(selectMedicineOverlay);
  const askServer = medicinesApi.usePrefetch('medicineSearch');
  const list = source.data;
  const text = query.trim();

  const medicines = useMemo(() => {
    const held = list && text ? searchOf(list.items)(text, limit, {ageYears}) : [];
    if (overlay.size === 0) {
      return held;
    }
    const merged = [...held.filter(({id}) => !overlay.has(id)), ...overlay.values()];
    return searchOf(merged)(text, limit, {ageYears});
  }, [list, overlay, text, limit, ageYears]);

  const needsServer = text !== '' && (!list || (medicines.length === 0 && !source.isOffline));
  useEffect(() => {
    const timer = needsServer ? setTimeout(() => askServer(text), ASK_SERVER_AFTER_MS) : undefined;
    return () => clearTimeout(timer);
  }, [needsServer, askServer, text]);

  const hasNothing = !list && medicines.length === 0;
  return {
    medicines,
    isLoading: hasNothing && source.isLoading,
    error: hasNothing && read.error ? toApiError(read.error) : undefined,
    retry: source.refresh,
  };
};
