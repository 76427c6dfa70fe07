import {weakMapMemoize} from '@reduxjs/toolkit';
import {useEffect, useMemo} from 'react';

import {createMedicineSearch} from '../../../../contract/rules/medicines/searchMedicines';
import type {Medicine} from '../../../../contract/schemas/medicines';
import {toApiError} from '../client/apiError';
import {medicinesApi, useMedicineListQuery} from './medicinesApi';
import {useMedicines} from './useMedicines';

const ASK_SERVER_AFTER_MS = 400;
/** After the screen has been drawn, and before anyone can have typed. */
const INDEX_AFTER_MS = 500;

const searchOf = weakMapMemoize((items: readonly Medicine[]) =>
  createMedicineSearch(items.filter(({isRetired}) => !isRetired)),
);

/** Searches the device's list. The server is asked only while that has nothing to offer. */
export const useMedicineSearch = (query: string, limit = 30) => {
  const {source, list, overlay} = useMedicines();
  const {error} = useMedicineListQuery();
  const askServer = medicinesApi.usePrefetch('medicineSearch');
  const text = query.trim();

  const medicines = useMemo(() => {
    const held = list && text ? searchOf(list.items)(text, limit) : [];
    if (overlay.size === 0) {
      return held;
    }
    return searchOf([...held.filter(({id}) => !overlay.has(id)), ...overlay.values()])(text, limit);
  }, [list, overlay, text, limit]);

  useEffect(() => {
    const timer = list && setTimeout(() => searchOf(list.items), INDEX_AFTER_MS);
    return () => clearTimeout(timer);
  }, [list]);

  const needsServer = text !== '' && (!list || (medicines.length === 0 && !source.isOffline));
  useEffect(() => {
    const timer = needsServer ? setTimeout(() => askServer(text), ASK_SERVER_AFTER_MS) : undefined;
    return () => clearTimeout(timer);
  }, [needsServer, askServer, text]);

  const hasNothing = !list && medicines.length === 0;
  return {
    medicines,
    isLoading: hasNothing && source.isLoading,
    error: hasNothing && error ? toApiError(error) : undefined,
    retry: source.refresh,
  };
};
