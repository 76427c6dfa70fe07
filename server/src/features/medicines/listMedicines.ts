import {and, desc, eq, or, sql} from 'drizzle-orm';
import * as z from 'zod';

import {createMedicineSearch} from '../../../../contract/rules/medicines/searchMedicines';
import {
  isNumber,
  isStrengthOrForm,
  splitQuery,
} from '../../../../contract/rules/medicines/searchTerms';
import type {Medicine, MedicineMatch, MedicineQuery} from '../../../../contract/schemas/medicines';
import {preparedInReach} from '../../shared/access/reach';
import {readCursor, toPage} from '../../shared/database/paging';
import {given} from '../../shared/database/prepared';
import type {Call} from '../../shared/http/route';
import {starterMedicines} from './catalogue';
import {toMedicine} from './medicineRows';
import {medicines} from './tables';

const MOST_MATCHES = 200;
const LEAST_SIMILARITY = 0.4;
const offsetCursor = z.tuple([z.coerce.number().int().min(0).max(10_000_000)]);

const searchStarter = createMedicineSearch(starterMedicines);

const isInUse = eq(medicines.isRetired, false);
const startsEveryWord = sql`${medicines.searchText} like all(${given('patterns')})`;
const similarity = sql`word_similarity(${given('text')}, ${medicines.searchText})`;

const selectCandidates = preparedInReach((db, inReach) =>
  db
    .select()
    .from(medicines)
    .where(
      and(
        inReach(medicines),
        isInUse,
        or(startsEveryWord, sql`${given('isLenient')} and ${similarity} > ${LEAST_SIMILARITY}`),
      ),
    )
    .orderBy(
      desc(sql`starts_with(${medicines.searchText}, ' ' || ${given('text')})`),
      medicines.name,
      medicines.id,
    )
    .limit(MOST_MATCHES),
);

const selectByName = preparedInReach((db, inReach) =>
  db
    .select()
    .from(medicines)
    .where(and(inReach(medicines), isInUse))
    .orderBy(medicines.name, medicines.id)
    .limit(sql.placeholder('limit'))
    .offset(sql.placeholder('offset')),
);

/** The database narrows a clinic's own list down; the ranking is the one that devices use. */
const search = async (call: Call, {q, source, ageYears}: MedicineQuery) => {
  const words = splitQuery(q);
  // Forms are left to the ranking, where "syrup" also finds a suspension.
  const needed = words.filter(word => isNumber(word) || !isStrengthOrForm(word));
  const patterns = (needed.length > 0 ? needed : words).map(word => `% ${word}%`);
  const values = {text: words.join(' '), patterns};
  const findOwn = async (isLenient: boolean) =>
    source === 'starter' ? [] : selectCandidates(call, {...values, isLenient});
  const exact = await findOwn(false);
  const own = exact.length > 0 ? exact : await findOwn(true);
  const starter = source === 'clinic' ? [] : searchStarter(q, MOST_MATCHES, {ageYears});
  return createMedicineSearch([...starter, ...own.map(toMedicine)])(q, MOST_MATCHES, {ageYears});
};

/** The starter catalogue, then the clinic's own by name. */
const browse = async (call: Call, {source}: MedicineQuery, offset: number, count: number) => {
  const starter = source === 'clinic' ? [] : starterMedicines;
  const first = starter.slice(offset, offset + count);
  if (source === 'starter' || first.length === count) {
    return first;
  }
  const own = await selectByName(call, {
    limit: count - first.length,
    offset: Math.max(0, offset - starter.length),
  });
  return [...first, ...own.map(toMedicine)];
};

const asExactMatch = (medicine: Medicine): MedicineMatch => ({...medicine, match: 'exact'});

export const listMedicines = async (call: Call, query: MedicineQuery) => {
  const [offset] = readCursor(query.cursor, offsetCursor) ?? [0];
  const count = query.limit + 1;
  const found = query.q
    ? (await search(call, query)).slice(offset, offset + count)
    : (await browse(call, query, offset, count)).map(asExactMatch);
  return toPage(found, query.limit, () => [offset + query.limit]);
};
