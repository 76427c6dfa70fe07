import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import {toClinicMedicine} from '../../../../contract/rules/medicines/toClinicMedicine';
import type {Page} from '../../../../contract/schemas/common';
import type {Medicine} from '../../../../contract/schemas/medicines';
import type {RootState} from '../../redux/storeTypes';
import {medicinesApi, selectMedicineList, selectSafetyKnowledge} from './medicinesApi';
import {addMedicine, editMedicine} from './medicineWrites';

const selectSearched = createSelector(
  [(state: RootState) => state.api.queries],
  queries =>
    Object.values(queries)
      .filter(entry => entry?.endpointName === medicinesApi.endpoints.medicineSearch.name)
      .flatMap(entry => (entry?.data as Page<Medicine> | undefined)?.items ?? []),
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

/**
 * The few medicines that lie over the device's list: unsent additions and edits, and any that a
 * search of the server found first.
 */
export const selectMedicineOverlay = createSelector(
  [
    selectMedicineList,
    selectSafetyKnowledge,
    selectSearched,
    addMedicine.selectPending,
    editMedicine.selectPending,
  ],
  (list, knowledge, searched, added, edited) => {
    const byId = new Map(
      searched.filter(({id}) => !list?.byId.has(id)).map(found => [found.id, found]),
    );
    for (const {input} of added) {
      if (knowledge) {
        byId.set(input.id, toClinicMedicine(input, knowledge));
      }
    }
    for (const {input} of edited) {
      const held = byId.get(input.id) ?? list?.byId.get(input.id);
      if (held && knowledge) {
        byId.set(input.id, toClinicMedicine({...held, ...input.changes}, knowledge));
      }
    }
    return byId;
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
