import {gt} from 'drizzle-orm';

import type {MedicineChanges, MedicineChangesQuery} from '../../../../contract/schemas/medicines';
import type {Call} from '../../shared/http/call';
import {catalogueVersion, starterBrands, starterProducts} from './catalogue';
import {toMedicine} from './medicineRows';
import {medicines} from './tables';

/** A version names the catalogue and the last revision that a device has. Any other starts afresh. */
export const listMedicineChanges = async (
  call: Call,
  {since = '', limit}: MedicineChangesQuery,
): Promise<MedicineChanges> => {
  const [, deviceCatalogue, deviceRevision] = /^(.+)\.(\d{1,15})$/.exec(since) ?? [];
  const isCurrent = deviceCatalogue === catalogueVersion;
  const after = isCurrent ? Number(deviceRevision) : 0;
  const rows = await call.scope
    .select(medicines, gt(medicines.revision, after))
    .orderBy(medicines.revision)
    .limit(limit);
  return {
    starter: isCurrent ? null : starterProducts,
    brands: isCurrent ? [] : starterBrands,
    items: rows.map(toMedicine),
    version: `${catalogueVersion}.${rows.at(-1)?.revision ?? after}`,
    hasMore: rows.length === limit,
  };
};
