import {and, isNotNull, sql} from 'drizzle-orm';

import {MOTHERHOOD} from '../../../../contract/rules/chart/conditionIndex';
import {conditionIdsOf} from '../../../../contract/rules/chart/readConditions';
import {remember} from '../../../../contract/rules/medicines/remember';
import {
  readSoughtConditions,
  statesPhrase,
} from '../../../../contract/rules/recall/soughtConditions';
import type {AccessScope} from '../../shared/access/accessScope';
import {isOneOf} from '../../shared/database/fragments';
import {conditions} from '../chart/tables';
import {safetyKnowledge as knowledge} from '../medicines/catalogue';
import {patients} from '../patients/tables';
import {mapInTurns} from './mapInTurns';

const MOST_REMEMBERED = 100_000;

const idsOf = remember(text => conditionIdsOf(text, knowledge), MOST_REMEMBERED);
const isActive = isOneOf(conditions.status, ['active']);

export const activeConditions = sql<string[]>`array(
  select text from ${conditions} where patient_id = ${patients}.id and ${isActive} order by at, text)`;

const hasOneOf = (scope: AccessScope, texts: string[]) =>
  sql`${patients.id} in ${scope.select(
    conditions,
    and(isActive, sql`${conditions.text} = any(${sql.param(texts)}::text[])`),
    {id: conditions.patientId},
  )}`;

/** Only typed text is stored, so the rules read each of the clinic's distinct texts. */
export const planConditionFilter = async (scope: AccessScope, sought = '') => {
  const {ids, phrases} = readSoughtConditions(sought, knowledge);
  const asksPregnancy = ids.includes('pregnancy');
  const asksBreastfeeding = ids.includes('breastfeeding');
  const tests = [
    ...ids
      .filter(id => !MOTHERHOOD.includes(id))
      .map(id => (text: string) => idsOf(text).includes(id)),
    ...phrases.map(words => (text: string) => statesPhrase(text, words, knowledge)),
  ];
  const typed =
    tests.length > 0
      ? await scope.select(conditions, isActive, {text: conditions.text}).groupBy(conditions.text)
      : [];

  const parts = [
    asksPregnancy ? isNotNull(patients.pregnancyDueDate) : undefined,
    asksBreastfeeding ? sql`${patients.isBreastfeeding}` : undefined,
  ];
  for (const fits of tests) {
    const texts = await mapInTurns(typed, ({text}) => (fits(text) ? text : ''));
    parts.push(hasOneOf(scope, texts.filter(Boolean)));
  }
  return {
    where: sought ? (and(...parts) ?? sql`false`) : undefined,
    isReason: (text: string) => tests.some(fits => fits(text)),
    asksPregnancy,
    asksBreastfeeding,
  };
};
