import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';

import {toClinicMedicine} from '../../../../contract/rules/medicines/toClinicMedicine';
import type {Page} from '../../../../contract/schemas/common';
import type {Medicine} from '../../../../contract/schemas/medicines';
import {useAppSelector} from '../../redux/hooks';
import type {RootState} from '../../redux/rootReducer';
import {useRecordSource} from '../useSource';
import {medicinesApi, useMedicineListQuery, useSafetyKnowledge} from './medicinesApi';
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
 * The device's list, and the few medicines that lie over it: unsent additions and edits, and any
 * that a search of the server found first.
 */
export const useMedicines = () => {
  const source = useRecordSource(useMedicineListQuery());
  const knowledge = useSafetyKnowledge();
  const searched = useAppSelector(selectSearched);
  const added = useAppSelector(addMedicine.selectPending);
  const edited = useAppSelector(editMedicine.selectPending);
  const list = source.data;

  const overlay = useMemo(() => {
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
  }, [list, knowledge, searched, added, edited]);

  return {source, list, overlay};
};
