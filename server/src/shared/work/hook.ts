export type Listener = {hook: symbol; run: (work: never, payload: never) => unknown};

/**
 * Lets a subject say that something happened without importing the subjects that care. Their
 * listeners run one after another, in the same transaction.
 */
export const defineHook = <Context extends {services: {listeners: Listener[]}}, Payload>() => {
  const hook = Symbol();
  return {
    /** Goes in a feature's `listeners`. */
    listen: (run: (work: Context, payload: Payload) => unknown): Listener => ({hook, run}),
    run: async (work: Context, payload: Payload) => {
      for (const listener of work.services.listeners.filter(each => each.hook === hook)) {
        await listener.run(work as never, payload as never);
      }
    },
  };
};
