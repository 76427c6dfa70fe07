import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import {toClinicMedicine} from '../../../../contract/rules/medicines/toClinicMedicine';
import type {Medicine} from '../../../../contract/schemas/medicines';
import type {DataOf} from '../../http/request';
import type {RootState} from '../../redux/storeTypes';
import {medicinesApi, selectMedicineList, selectSafetyKnowledge} from './medicinesApi';

const selectSearched = createSelector(
  [(state: RootState) => state.api.queries],
  queries =>
    Object.values(queries)
      .filter(entry => entry?.endpointName === medicinesApi.endpoints.medicineSearch.name)
      .flatMap(entry => (entry?.data as DataOf<'GET /medicines'> | undefined)?.items ?? []),
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

/** Medicines that override the device's list: unsent ones, and those found only on the server. */
export const selectMedicineOverlay = createSelector(
  [selectMedicineList, selectSafetyKnowledge, selectSearched, medicinesApi.pending.selectWrites],
  (list, knowledge, searched, writes) => {
    const stored = [
      ...searched.filter(({id}) => !list?.byId.has(id)),
      ...writes.flatMap(({input}) => list?.byId.get((input as Medicine).id) ?? []),
    ];
    const rows = knowledge
      ? medicinesApi.pending.apply(stored, writes, input => toClinicMedicine(input, knowledge))
      : stored;
    return new Map(rows.map(row => [row.id, row]));
  },
);

/** Looks a medicine up on the device, with no request. Retired ones are found too. */
export const selectFindMedicine = createSelector(
  [selectMedicineList, selectMedicineOverlay],
  (list, overlay) => (id: string) => overlay.get(id) ?? list?.byId.get(id),
);

/** Every medicine on the device, retired ones too. Undefined until the list has loaded. */
export const selectAllMedicines = createSelector(
  [selectMedicineList, selectMedicineOverlay],
  (list, overlay) =>
    list && [...list.items.filter(({id}) => !overlay.has(id)), ...overlay.values()],
);
