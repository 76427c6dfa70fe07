import {useAppDispatch} from '../redux/hooks';
import type {AppThunk} from '../redux/storeTypes';

type Endpoint<Input, Reply> = {
  initiate: (input: Input, options: {track: boolean}) => AppThunk<{unwrap: () => Promise<Reply>}>;
};

/** Makes a request that needs its answer now. Neither a password nor a token is kept in the store. */
export const useRequest = <Input, Reply>(endpoint: Endpoint<Input, Reply>) => {
  const dispatch = useAppDispatch();
  return (input: Input) => dispatch(endpoint.initiate(input, {track: false})).unwrap();
};
