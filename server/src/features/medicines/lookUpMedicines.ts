import {and, sql} from 'drizzle-orm';

import type {FindMedicine} from '../../../../contract/rules/safety/contents';
import type {Database} from '../../shared/database/connect';
import {given, prepared} from '../../shared/database/prepared';
import {starterById} from './catalogue';
import {toMedicine} from './medicineRows';
import {medicines} from './tables';

const selectByIds = prepared(db =>
  db
    .select()
    .from(medicines)
    .where(
      and(
        sql`${medicines.clinicId} = ${given('clinicId')}`,
        sql`${medicines.id} = any(${given('ids')})`,
      ),
    ),
);

/** Finds a clinic's medicines, retired ones too, in one round trip; in none if all are starters. */
export const lookUpMedicines = async (
  db: Database,
  clinicId: string,
  medicineIds: readonly string[],
): Promise<FindMedicine> => {
  const ids = medicineIds.filter(id => !starterById.has(id));
  const rows = ids.length > 0 ? await selectByIds(db, {clinicId, ids}) : [];
  const own = new Map(rows.map(row => [row.id, toMedicine(row)]));
  return id => starterById.get(id) ?? own.get(id);
};
