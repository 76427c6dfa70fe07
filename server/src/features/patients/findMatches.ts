import {eq, type SQL, sql} from 'drizzle-orm';

import {type SearchTerm, searchTermsOf} from '../../../../contract/rules/patients/searchKeys';
import {preparedInReach} from '../../shared/access/reach';
import {unseen} from '../../shared/database/prepared';
import type {Call} from '../../shared/http/call';
import {clinics} from '../clinics/tables';
import {patients, patientSearchKeys} from './tables';

const MOST_KEYS_OF_A_RARE_WORD = sql.raw('1000');

const keysBeginning = (start: SQL) => sql`${patientSearchKeys}
  where clinic_id = (select id from clinic) and key >= ${start} and key < ${start} || chr(1114111)`;

const isCommon = (word: SQL) => sql`(
  select key from ${keysBeginning(word)}
  order by key offset ${MOST_KEYS_OF_A_RARE_WORD} limit 1) is not null`;

const hasOtherTerms = sql`all_keys like all (${unseen('likes', 'text[]')})
  and all_keys ~ all (${unseen('choices', 'text[]')})`;

const earlierKeys = sql`left(all_keys, strpos(all_keys || ' ', ' ' || key || ' '))`;

/** Reads the first term's keys in the order of the results, until the page is full. */
const byFirstTerm = sql`
  select found.* from unnest(${unseen('starts', 'text[]')}) as start, lateral (
    select key, all_keys, patient_id from ${keysBeginning(sql`start`)} and ${hasOtherTerms}
      and ${earlierKeys} not like all (${unseen('leads', 'text[]')})
    order by key, all_keys limit ${unseen('end', 'int')}) found`;

const lead = unseen('lead', 'text');

/** A common name beside a rare one would be read to its end, so the rare one is read instead. */
const byRarerWord = sql`
  with rare as materialized (
    select word from unnest(${unseen('words', 'text[]')}) as word
    where ${isCommon(lead)} and not ${isCommon(sql`word`)} limit 1)
  ${byFirstTerm} where not exists (select from rare)
  union all
  select distinct split_part(substr(all_keys, strpos(all_keys, ' ' || ${lead})), ' ', 2), found.*
  from rare, lateral (
    select all_keys, patient_id from ${keysBeginning(sql`word`)}
      and strpos(all_keys, ' ' || ${lead}) > 0 and ${hasOtherTerms}
    order by key limit ${MOST_KEYS_OF_A_RARE_WORD}) found`;

const preparePage = (hits: SQL) =>
  preparedInReach((db, inReach) => {
    const page = sql`(
      with clinic as (select id from ${clinics} where ${inReach({clinicId: clinics.id})})
      select * from (${hits}) hits
      order by key, all_keys offset ${unseen('skip', 'int')} limit ${unseen('fetchCount', 'int')}) hit`;
    // The limit keeps this a look-up for each hit, never a join over the clinic's patients.
    const patient = db
      .select()
      .from(patients)
      .where(eq(patients.id, sql`hit.patient_id`))
      .limit(1)
      .as('patient');
    return db
      .select()
      .from(page)
      .crossJoinLateral(patient)
      .orderBy(sql`hit.key, hit.all_keys`);
  });

const selectByFirstTerm = preparePage(byFirstTerm);
const selectByRarerWord = preparePage(byRarerWord);

// Keys hold only letters, digits and marks that mean nothing in a pattern.
const toLike = (start: string) => `% ${start}%`;
export const toRegex = (term: SearchTerm) => ` (${term.join('|')})`;

export const findMatches = async (call: Call, q: string, skip: number, fetchCount: number) => {
  const [starts = [], ...others] = searchTermsOf(q);
  const words = others.filter(term => term.length === 1).flat();
  const select = starts.length === 1 && words.length > 0 ? selectByRarerWord : selectByFirstTerm;
  const rows = await select(call, {
    starts,
    lead: starts[0],
    leads: starts.map(toLike),
    words,
    likes: words.map(toLike),
    choices: others.filter(term => term.length > 1).map(toRegex),
    skip,
    fetchCount,
    end: skip + fetchCount,
  });
  return rows.map(row => row.patient);
};
