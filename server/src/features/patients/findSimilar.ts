import {sql} from 'drizzle-orm';

import {
  KEYS_PER_START,
  type Named,
  planSimilarSearch,
} from '../../../../contract/rules/names/similarSearch';
import type {Patient} from '../../../../contract/schemas/patients';
import {clinicWide} from '../../shared/access/access';
import type {AccessScope} from '../../shared/access/accessScope';
import {preparedSql} from '../../shared/access/prepared';
import {opaque} from '../../shared/database/fragments';
import {clinics} from '../clinics/tables';
import {selectHits} from './selectHits';
import {patientSoundKeys} from './tables';

/** The name as typed is an exact match, so its rows, often most of them, are not sent. */
const selectBySound = preparedSql<Named, {starts: string[]; q: string}>(
  (scope, {starts, q}) => sql`
    select distinct found.* from ${clinics}, unnest(${opaque(starts, 'text[]')}) as start, lateral (
      select patient_id as id, name from ${patientSoundKeys}
      where clinic_id = ${clinics.id} and key >= start and key < start || chr(1114111)
      order by key, name, patient_id limit ${sql.raw(String(KEYS_PER_START))}) found
    where ${scope.covers(clinicWide(clinics.id))} and lower(found.name) <> lower(${opaque(q, 'text')})`,
);

const selectInOrder = preparedSql<Patient, {ids: string[]}>((scope, {ids}) =>
  selectHits(
    scope,
    sql`unnest(${opaque(ids, 'uuid[]')}) with ordinality as hit(patient_id, position)`,
    sql`hit.position`,
  ),
);

/** The patients whose names are like `q` without matching it, in the order that a device gives. */
export const findSimilar = async (
  scope: AccessScope,
  q: string,
  hasExact: () => Promise<boolean>,
) => {
  const search = planSimilarSearch(q);
  if (!search) {
    return [];
  }
  const near = await selectBySound(scope, {starts: search.starts, q});
  const {similar, isSure} = search.rank(near);
  if (isSure || (await hasExact())) {
    return similar;
  }
  const wider = await selectBySound(scope, {starts: search.widerStarts(), q});
  return search.rank([...near, ...wider]).similar;
};

export const readNamed = async (scope: AccessScope, named: Named[]) =>
  named.length > 0 ? selectInOrder(scope, {ids: named.map(({id}) => id)}) : [];
