// Importing this sets the process's clock, which then runs on. Timers are left alone.

/** A Tuesday afternoon in the test clinics, hours from any change of date. */
const START = '2026-11-24T14:00:00+05:30';

// It uses nothing outside itself, since browsers and child processes are given its source.
const shiftDateBy = ms => {
  const RealDate = Date.prototype.constructor;
  globalThis.Date = new Proxy(RealDate, {
    get(target, key) {
      return key === 'now' ? () => RealDate.now() + ms : target[key];
    },
    construct(target, args, newTarget) {
      return Reflect.construct(target, args.length > 0 ? args : [RealDate.now() + ms], newTarget);
    },
  });
};

/** For a program that cannot be given the tests' clock. */
export const realClock = () => new Date.prototype.constructor();

shiftDateBy(Date.parse(START) - realClock());

/** Gives a page the same clock, or one that is ahead of it. Vitest sets the clock anew for each file. */
export const clockScript = (aheadMs = 0) =>
  `(${shiftDateBy})(${Date.now() - realClock() + aheadMs})`;

/** Gives a Node process the same clock. */
export const clockEnv = () => ({
  NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(clockScript())}`,
});
