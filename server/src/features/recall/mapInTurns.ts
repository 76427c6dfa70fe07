import {setImmediate as nextTurn} from 'node:timers/promises';

const TURN_MS = 2;

/** Like `map`, but lets other requests run in between. */
export const mapInTurns = async <Item, Result>(items: Item[], map: (item: Item) => Result) => {
  const results: Result[] = [];
  let startedAt = performance.now();
  for (const item of items) {
    results.push(map(item));
    if (performance.now() - startedAt > TURN_MS) {
      await nextTurn();
      startedAt = performance.now();
    }
  }
  return results;
};
