export type Unsubscribe = () => void;

/** A value that changes, in the shape that `useSyncExternalStore` takes. */
export type Signal<Value> = {
  get: () => Value;
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
};

export const createListeners = <Value>() => {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe: (listener: (value: Value) => void): Unsubscribe => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (value: Value) => [...listeners].forEach(listener => listener(value)),
    hasListeners: () => listeners.size > 0,
  };
};

/** Listeners are called only when the value changes. */
export const createSignal = <Value>(initial: Value) => {
  const {subscribe, emit} = createListeners<Value>();
  let current = initial;
  return {
    subscribe,
    get: () => current,
    set: (value: Value) => {
      if (value !== current) {
        current = value;
        emit(value);
      }
    },
  };
};
