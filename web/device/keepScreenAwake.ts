// A browser drops the lock whenever the page is hidden, and Safari grants one only after an input.
const CHANCES = ['visibilitychange', 'click', 'keydown'];

/** Keeps the screen on, where the browser can, until the returned function is called. */
export const keepScreenAwake = () => {
  let lock: Promise<WakeLockSentinel | undefined> = Promise.resolve(undefined);

  const take = () => {
    lock = lock
      .then(last =>
        document.hidden || last?.released === false ? last : navigator.wakeLock?.request('screen'),
      )
      .catch(() => undefined);
  };

  CHANCES.forEach(event => document.addEventListener(event, take, true));
  take();
  return () => {
    CHANCES.forEach(event => document.removeEventListener(event, take, true));
    void lock.then(last => last?.release());
  };
};
