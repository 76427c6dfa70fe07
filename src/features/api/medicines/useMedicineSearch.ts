import {lruMemoize} from '@reduxjs/toolkit';
import {useEffect, useMemo} from 'react';

import {splitOrderLine} from '../../../../contract/rules/directions/splitOrderLine';
import {dropLookAlikes} from '../../../../contract/rules/medicines/dropLookAlikes';
import {useAppSelector} from '../../redux/hooks';
import {toApiError} from '../../http/apiError';
import {useRecordSource} from '../../cache/useSource';
import {medicinesApi, selectSafetyKnowledge, useMedicineListQuery} from './medicinesApi';
import {searchOf} from './searchOf';
import {selectMedicineOverlay} from './selectMedicines';

const ASK_SERVER_AFTER_MS = 400;
/** One line is searched in several ways, and again with each letter of its directions. */
const SEARCHES_KEPT = 12;

/**
 * Searches the device's list for a name, which directions may follow. The server is asked only
 * while that list has nothing to offer.
 */
export const useMedicineSearch = (line: string, limit = 30, ageYears?: number) => {
  const read = useMedicineListQuery();
  const source = useRecordSource(read);
  const overlay = useAppSelector(selectMedicineOverlay);
  const knowledge = useAppSelector(selectSafetyKnowledge);
  const askServer = medicinesApi.usePrefetch('medicineSearch');
  const list = source.data;

  const search = useMemo(() => {
    const find = (text: string) => {
      const onDevice = list && text ? searchOf(list.items)(text, limit, {ageYears}) : [];
      if (overlay.size === 0) {
        return onDevice;
      }
      const merged = [...onDevice.filter(({id}) => !overlay.has(id)), ...overlay.values()];
      return searchOf(merged)(text, limit, {ageYears});
    };
    return lruMemoize(find, {maxSize: SEARCHES_KEPT});
  }, [list, overlay, limit, ageYears]);

  const {query, directions, medicines} = useMemo(() => {
    const parts = splitOrderLine(line.trim(), search);
    const found = search(parts.query);
    return {...parts, medicines: knowledge ? dropLookAlikes(found, parts.query, knowledge) : found};
  }, [search, knowledge, line]);

  const needsServer = query !== '' && (!list || (medicines.length === 0 && !source.isOffline));
  useEffect(() => {
    const timer = needsServer
      ? setTimeout(() => askServer({q: query}), ASK_SERVER_AFTER_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [needsServer, askServer, query]);

  const hasNothing = !list && medicines.length === 0;
  return {
    query,
    directions,
    medicines,
    isLoading: hasNothing && source.isLoading,
    error: hasNothing && read.error ? toApiError(read.error) : undefined,
    retry: source.refresh,
  };
};
