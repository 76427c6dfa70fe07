import {pause} from '../clock/pause';
import type {AppThunk, RootState} from '../redux/storeTypes';

/** A saved reply comes well within this. A request on a silent line would take 15 seconds. */
const MAX_WAIT_MS = 3000;

export type Read<Input, Data> = {
  initiate: (input: Input) => AppThunk<Promise<unknown> & {unsubscribe: () => void}>;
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
      const reading = dispatch(read.initiate(input));
      await Promise.race([reading, pause(MAX_WAIT_MS)]);
      reading.unsubscribe();
    }
    return select();
  };
