import {pause} from '../clock/pause';
import type {AppThunk, RootState} from '../redux/storeTypes';

/** A saved reply comes well within this. A request on a silent line would take 15 seconds. */
const MAX_WAIT_MS = 1000;

type Read<Input, Data> = {
  initiate: (input: Input, options: {subscribe: false}) => AppThunk<Promise<unknown>>;
  select: (input: Input) => (state: RootState) => {data?: Data};
};

/** What the device has of a read, in memory or on disk. */
export const readSaved =
  <Input, Data>(
    read: Read<Input, Data>,
    input: NoInfer<Input>,
  ): AppThunk<Promise<Data | undefined>> =>
  async (dispatch, getState) => {
    const select = () => read.select(input)(getState()).data;
    if (select() === undefined) {
      await Promise.race([dispatch(read.initiate(input, {subscribe: false})), pause(MAX_WAIT_MS)]);
    }
    return select();
  };
