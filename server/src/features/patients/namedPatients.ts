import {sql, type SQLWrapper} from 'drizzle-orm';

import type {Call} from '../../shared/http/call';
import {matchesSearch, planSearch as plan, type SearchStrategy} from './patientFilter';

export type SearchWay = SearchStrategy;

export const planSearch = async (call: Call, q: string | undefined) => {
  const search = await plan(call, q);
  return {...search, way: search.strategy};
};

export const isNamed = (patientId: SQLWrapper, way: SearchWay) =>
  matchesSearch(patientId, way, {
    matchedIds: sql.placeholder('matchedIds'),
    patterns: sql.placeholder('patterns'),
  });
