import {sql, type SQL} from 'drizzle-orm';

import {type SearchTerm, searchTermsOf} from '../../../../contract/rules/patients/searchKeys';
import type {Patient} from '../../../../contract/schemas/patients';
import {preparedSql} from '../../shared/access/prepared';
import {opaque} from '../../shared/database/fragments';
import type {Params} from '../../shared/database/statements';
import type {Call} from '../../shared/http/call';
import {clinics} from '../clinics/tables';
import {selectHits} from './selectHits';
import {patientSearchKeys} from './tables';

type Values = Record<'starts' | 'leads' | 'words' | 'likes' | 'choices', string[]> &
  Record<'skip' | 'fetchCount' | 'end', number> & {lead?: string};
type Search = Params<Values>;

const MAX_KEYS_OF_A_RARE_WORD = sql.raw('1000');

const keysBeginning = (start: SQL) =>
  sql`${patientSearchKeys}
    where clinic_id = (select id from clinic) and key >= ${start} and key < ${start} || chr(1114111)`;

const isCommon = (word: SQL) => sql`(
  select key from ${keysBeginning(word)}
  order by key offset ${MAX_KEYS_OF_A_RARE_WORD} limit 1) is not null`;

const hasOtherTerms = ({likes, choices}: Search) =>
  sql`all_keys like all (${opaque(likes, 'text[]')}) and all_keys ~ all (${opaque(choices, 'text[]')})`;

const earlierKeys = sql`left(all_keys, strpos(all_keys || ' ', ' ' || key || ' '))`;

/** Reads the first term's keys in the order of the results, until the page is full. */
const byFirstTerm = (search: Search) => sql`
  select found.* from unnest(${opaque(search.starts, 'text[]')}) as start, lateral (
    select key, all_keys, patient_id from ${keysBeginning(sql`start`)}
      and ${hasOtherTerms(search)} and ${earlierKeys} not like all (${opaque(search.leads, 'text[]')})
    order by key, all_keys limit ${opaque(search.end, 'int')}) found`;

/** A common name beside a rare one would be read to its end, so the rare one is read instead. */
const byRarerWord = (search: Search) => {
  const lead = opaque(search.lead, 'text');
  return sql`
    with rare as materialized (
      select word from unnest(${opaque(search.words, 'text[]')}) as word
      where ${isCommon(lead)} and not ${isCommon(sql`word`)} limit 1)
    ${byFirstTerm(search)} where not exists (select from rare)
    union all
    select distinct split_part(substr(all_keys, strpos(all_keys, ' ' || ${lead})), ' ', 2), found.*
    from rare, lateral (
      select all_keys, patient_id from ${keysBeginning(sql`word`)}
        and strpos(all_keys, ' ' || ${lead}) > 0 and ${hasOtherTerms(search)}
      order by key limit ${MAX_KEYS_OF_A_RARE_WORD}) found`;
};

const preparePage = (hits: (search: Search) => SQL) =>
  preparedSql<Patient, Values>((scope, search) => {
    const page = sql`(
      with clinic as (select id from ${clinics} where ${scope.covers({clinicId: clinics.id})})
      select * from (${hits(search)}) hits order by key, all_keys
      offset ${opaque(search.skip, 'int')} limit ${opaque(search.fetchCount, 'int')}) hit`;
    return selectHits(scope, page, sql`hit.key, hit.all_keys`);
  });

const selectByFirstTerm = preparePage(byFirstTerm);
const selectByRarerWord = preparePage(byRarerWord);

// Keys hold only letters, digits and marks that mean nothing in a pattern.
const toLike = ({starts, count}: SearchTerm) => `${`% ${starts.join()}`.repeat(count)}%`;
export const toRegex = ({starts, count}: SearchTerm) =>
  Array(count)
    .fill(` (${starts.join('|')})`)
    .join('.*');

export const findMatches = (call: Call, q: string, skip: number, fetchCount: number) => {
  const [{starts = []} = {}, ...others] = searchTermsOf(q);
  const words = others.filter(term => term.starts.length === 1);
  const select = starts.length === 1 && words.length > 0 ? selectByRarerWord : selectByFirstTerm;
  return select(call.scope, {
    starts,
    lead: starts[0],
    leads: starts.map(start => toLike({starts: [start], count: 1})),
    words: words.flatMap(term => term.starts),
    likes: words.map(toLike),
    choices: others.filter(term => term.starts.length > 1).map(toRegex),
    skip,
    fetchCount,
    end: skip + fetchCount,
  });
};
