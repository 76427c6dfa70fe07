import type {AppStore, RootState} from './storeTypes';

/** Calls the listener each time that the selected value changes. */
export const watchState = <Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  listener: (value: Value) => unknown,
) => {
  let known = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value !== known) {
      known = value;
      listener(value);
    }
  });
};
