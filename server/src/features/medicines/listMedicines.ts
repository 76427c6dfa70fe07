import {and, desc, eq, or, sql, type SQL} from 'drizzle-orm';
import * as z from 'zod';

import {dropLookAlikes} from '../../../../contract/rules/medicines/dropLookAlikes';
import {createMedicineSearch} from '../../../../contract/rules/medicines/searchMedicines';
import {
  isNumber,
  isStrengthOrForm,
  splitQuery,
} from '../../../../contract/rules/medicines/searchTerms';
import type {Medicine, MedicineMatch, MedicineQuery} from '../../../../contract/schemas/medicines';
import {readCursor, toPage} from '../../shared/database/paging';
import type {Call} from '../../shared/http/call';
import {safetyKnowledge, starterMedicines} from './catalogue';
import {toMedicine} from './medicineRows';
import {medicines} from './tables';

const MAX_MATCHES = 200;
const MIN_SIMILARITY = 0.4;
const offsetCursor = z.tuple([z.coerce.number().int().min(0).max(10_000_000)]);

const searchStarter = createMedicineSearch(starterMedicines);

const {searchText} = medicines;
const isInUse = eq(medicines.isRetired, false);

const selectCandidates = ({scope}: Call, text: string, isMatch?: SQL) =>
  scope
    .select(medicines, and(isInUse, isMatch))
    .orderBy(desc(sql`starts_with(${searchText}, ' ' || ${text})`), medicines.name, medicines.id)
    .limit(MAX_MATCHES);

/** The database narrows a clinic's own list down; the ranking is the one that devices use. */
const search = async (call: Call, {q, source, ageYears}: MedicineQuery) => {
  const words = splitQuery(q);
  // Forms are left to the ranking, where "syrup" also finds a suspension.
  const needed = words.filter(word => isNumber(word) || !isStrengthOrForm(word));
  const patterns = (needed.length > 0 ? needed : words).map(word => `% ${word}%`);
  const text = words.join(' ');
  const startsEveryWord = sql`${searchText} like all(${sql.param(patterns)})`;
  const isSimilar = sql`word_similarity(${text}, ${searchText}) > ${MIN_SIMILARITY}`;
  const findOwn = async (isMatch?: SQL) =>
    source === 'starter' ? [] : selectCandidates(call, text, isMatch);
  const exact = await findOwn(startsEveryWord);
  const own = exact.length > 0 ? exact : await findOwn(or(startsEveryWord, isSimilar));
  const starter = source === 'clinic' ? [] : searchStarter(q, MAX_MATCHES, {ageYears});
  const rank = createMedicineSearch([...starter, ...own.map(toMedicine)]);
  return dropLookAlikes(rank(q, MAX_MATCHES, {ageYears}), q, safetyKnowledge);
};

/** The starter catalogue, then the clinic's own by name. */
const browse = async (call: Call, {source}: MedicineQuery, offset: number, count: number) => {
  const starter = source === 'clinic' ? [] : starterMedicines;
  const first = starter.slice(offset, offset + count);
  if (source === 'starter' || first.length === count) {
    return first;
  }
  const own = await call.scope
    .select(medicines, isInUse)
    .orderBy(medicines.name, medicines.id)
    .limit(count - first.length)
    .offset(Math.max(0, offset - starter.length));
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
