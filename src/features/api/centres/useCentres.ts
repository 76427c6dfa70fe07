import {useAppSelector} from '../../redux/hooks';
import {placeOrders} from '../orders/orderWrites';
import {pickShown, useListSource} from '../../cache/useSource';
import {useCentresQuery} from './centresApi';

/** A clinic's linked centres. A centre's user gets their own alone. */
export const useCentres = () =>
  useListSource(useCentresQuery(undefined, {selectFromResult: pickShown}));

export const useLastCentreId = () => {
  const unsent = useAppSelector(placeOrders.selectPending).at(-1);
  const {data} = useCentresQuery();
  return unsent?.input.centreId ?? data?.lastUsedId;
};
