import {sql} from 'drizzle-orm';

import type {FindMedicine} from '../../../../contract/rules/safety/contents';
import type {AccessScope} from '../../shared/access/accessScope';
import {prepared} from '../../shared/access/prepared';
import type {Params} from '../../shared/database/statements';
import {starterById} from './catalogue';
import {toMedicine} from './medicineRows';
import {medicines} from './tables';

const selectByIds = prepared((scope, {ids}: Params<{ids: string[]}>) =>
  scope.select(medicines, sql`${medicines.id} = any(${ids})`),
);

/** Finds a clinic's medicines, retired ones too, in one round trip; in none if all are starters. */
export const lookUpMedicines = async (
  scope: AccessScope,
  medicineIds: readonly string[],
): Promise<FindMedicine> => {
  const ids = medicineIds.filter(id => !starterById.has(id));
  const rows = ids.length > 0 ? await selectByIds(scope, {ids}) : [];
  const own = new Map(rows.map(row => [row.id, toMedicine(row)]));
  return id => starterById.get(id) ?? own.get(id);
};
