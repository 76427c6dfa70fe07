/** Why text was not read. */
export type UnreadReason = 'words' | 'amount' | 'unit' | 'timing' | 'days' | 'conflict';

class Unreadable extends Error {
  constructor(readonly reason: UnreadReason) {
    super(reason);
  }
}

export const refuse = (reason: UnreadReason): never => {
  throw new Unreadable(reason);
};

/** Marks a point where the doctor must be asked, even if there is only one thing to offer. */
export type Choose = <Option>(options: readonly Option[]) => Option;

const MOST_PATHS = 24;

const sortKeys = (_key: string, value: unknown) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

export const distinct = <Value>(values: readonly Value[]) =>
  values.length < 2
    ? [...values]
    : [...new Map(values.map(value => [JSON.stringify(value, sortKeys), value])).values()];

/** A thing may be said twice, but not in two ways. */
export const agreed = <Value>(values: readonly Value[]): Value | undefined =>
  distinct(values).length > 1 ? refuse('conflict') : values[0];

/** Runs `read` once for each combination of its choices, and keeps the results that make sense. */
export const tryEachChoice = <Result>(read: (choose: Choose) => Result) => {
  const paths: number[][] = [[]];
  const results: Result[] = [];
  let mustAsk = false;
  let reason: UnreadReason = 'conflict';
  for (const path of paths) {
    if (paths.length > MOST_PATHS) {
      return {results: [], mustAsk, reason};
    }
    const taken: number[] = [];
    const choose: Choose = options => {
      mustAsk = true;
      if (taken.length >= path.length) {
        paths.push(...options.slice(1).map((_, index) => [...taken, index + 1]));
      }
      const index = path[taken.length] ?? 0;
      taken.push(index);
      return options[index] ?? refuse('conflict');
    };
    try {
      results.push(read(choose));
    } catch (error) {
      if (!(error instanceof Unreadable)) {
        throw error;
      }
      reason = error.reason;
    }
  }
  return {results: distinct(results), mustAsk, reason};
};
