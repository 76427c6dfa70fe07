import type {Products} from '../../schemas/chartKnowledge';
import {oncePer} from '../medicines/oncePer';
import {dailyMgOf, type Exposure} from './exposure';
import {isOver} from './figures';

export type Match<Row> = {row: Row; at: number; ingredient: string; aboveDailyMg?: number};

const indexOf = oncePer((rows: readonly Products[]) => {
  const positions = new Map<string, {at: number; aboveDailyMg?: number}[]>();
  rows.forEach(({subjects}, at) =>
    subjects.forEach(({id, aboveDailyMg}) =>
      positions.set(id, [...(positions.get(id) ?? []), {at, aboveDailyMg}]),
    ),
  );
  return positions;
});

/** The rows that are about an item, in the file's order, each with the ingredient that it names. */
export const matchProducts = <Row extends Products>(rows: readonly Row[], exposure: Exposure) => {
  const matches: Match<Row>[] = [];
  const positions = indexOf(rows);
  for (const substance of exposure.contents.substances) {
    const {name, ids} = substance;
    for (const id of ids) {
      for (const {at, aboveDailyMg} of positions.get(id) ?? []) {
        const row = rows[at];
        if (
          row &&
          (row.routes?.includes(exposure.route) ?? exposure.absorbed.includes(substance)) &&
          !row.except?.some(other => ids.includes(other)) &&
          (!aboveDailyMg || isOver(dailyMgOf(exposure, name), aboveDailyMg))
        ) {
          matches.push({row, at, ingredient: name, aboveDailyMg});
        }
      }
    }
  }
  return matches.sort((a, b) => a.at - b.at);
};
