import {sql, type SQLWrapper} from 'drizzle-orm';

import {searchTermsOf} from '../../../../contract/rules/patients/searchKeys';
import {ownedInClinic, preparedInReach} from '../../shared/access/reach';
import {given, rowsOf, unseen} from '../../shared/database/prepared';
import type {Call} from '../../shared/http/call';
import {clinics} from '../clinics/tables';
import {toRegex} from './findMatches';
import {patients, patientSearchKeys} from './tables';

const FEW = 1000;

const selectNamed = preparedInReach((db, inReach) =>
  rowsOf<{id: string}>(
    db,
    sql`
      select found.id from ${clinics}, unnest(${unseen('starts', 'text[]')}) as start, lateral (
        select patient_id as id from ${patientSearchKeys}
        where clinic_id = ${clinics.id} and key >= start and key < start || chr(1114111)
          and all_keys ~ all (${unseen('patterns', 'text[]')})
        order by key limit ${unseen('fetchCount', 'int')}) found
      where ${inReach(ownedInClinic(clinics.id))}
      limit ${unseen('fetchCount', 'int')}`,
  ),
);

export type SearchWay = 'byIds' | 'rowByRow' | undefined;

/**
 * How to narrow a list to the patients that `q` names. A few are looked up first. Where there are
 * many, checking the newest rows one by one soon fills a page.
 */
export const planSearch = async (call: Call, q: string | undefined) => {
  if (!q) {
    return {way: undefined};
  }
  const terms = searchTermsOf(q);
  const patterns = terms.map(toRegex);
  const named = await selectNamed(call, {starts: terms[0] ?? [], patterns, fetchCount: FEW + 1});
  return named.length > FEW
    ? {way: 'rowByRow' as const, patterns}
    : {way: 'byIds' as const, namedIds: named.map(({id}) => id)};
};

/** The condition for a statement that is given the values of `planSearch`. */
export const isNamed = (patientId: SQLWrapper, way: SearchWay) =>
  way &&
  {
    byIds: sql`${patientId} = any(${given('namedIds')})`,
    rowByRow: sql`(
      select named.search_keys ~ all (${given('patterns')}) from ${patients} named
      where named.id = ${patientId})`,
  }[way];
