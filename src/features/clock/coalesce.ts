/** Runs the task one at a time. All the calls made during a run share one more run after it. */
export const coalesce = (task: () => Promise<void>) => {
  let last = Promise.resolve();
  let next: Promise<void> | undefined;

  const run = () => {
    next = undefined;
    return task();
  };

  return () => {
    next ??= last.then(run, run);
    last = next;
    return next;
  };
};
