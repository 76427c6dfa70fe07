import {and, sql} from 'drizzle-orm';

import type {MedicineChanges, MedicineChangesQuery} from '../../../../contract/schemas/medicines';
import {preparedInReach} from '../../shared/access/reach';
import {given} from '../../shared/database/prepared';
import type {Call} from '../../shared/http/route';
import {catalogueVersion, starterBrands, starterProducts} from './catalogue';
import {toMedicine} from './medicineRows';
import {medicines} from './tables';

const selectChanged = preparedInReach((db, inReach) =>
  db
    .select()
    .from(medicines)
    .where(and(inReach(medicines), sql`${medicines.revision} > ${given('after')}`))
    .orderBy(medicines.revision)
    .limit(sql.placeholder('limit')),
);

/** A version names the catalogue and the last revision that a device holds. Any other starts afresh. */
export const listMedicineChanges = async (
  call: Call,
  {since = '', limit}: MedicineChangesQuery,
): Promise<MedicineChanges> => {
  const [, heldCatalogue, heldRevision] = /^(.+)\.(\d{1,15})$/.exec(since) ?? [];
  const isCurrent = heldCatalogue === catalogueVersion;
  const after = isCurrent ? Number(heldRevision) : 0;
  const rows = await selectChanged(call, {after, limit});
  return {
    starter: isCurrent ? null : starterProducts,
    brands: isCurrent ? [] : starterBrands,
    items: rows.map(toMedicine),
    version: `${catalogueVersion}.${rows.at(-1)?.revision ?? after}`,
    hasMore: rows.length === limit,
  };
};
