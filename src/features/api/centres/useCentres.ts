import {createSelector} from '@reduxjs/toolkit';

import type {RootState} from '../../redux/storeTypes';
import {placeOrders} from '../orders/orderWrites';
import {pickShown, useListSource} from '../../cache/useSource';
import {centresApi, useCentresQuery} from './centresApi';

/** A clinic's linked centres. A centre's user gets their own alone. */
export const useCentres = () =>
  useListSource(useCentresQuery(undefined, {selectFromResult: pickShown}));

const selectRead = centresApi.endpoints.centres.select();

/** The linked labs and imaging centres, for a doctor. */
export const selectTestCentres = createSelector(
  [(state: RootState) => selectRead(state).data?.items],
  centres => centres?.filter(({type}) => type !== 'pharmacy') ?? [],
);

/** Where the doctor's last order went. Null is any lab. */
export const selectLastCentreId = (state: RootState) => {
  const unsent = placeOrders.selectPending(state).at(-1);
  const {data} = selectRead(state);
  const stored = data?.lastUsedAnyLab ? null : (data?.lastUsedId ?? undefined);
  return unsent ? unsent.input.centreId : stored;
};
