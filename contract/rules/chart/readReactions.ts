import type {SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {lexiconOf} from '../medicines/lexicon';
import {oncePer} from '../medicines/oncePer';
import {remember} from '../medicines/remember';
import {resolveAllergy, type ResolvedAllergy} from '../safety/resolveAllergy';
import {readConditionTerms} from './conditionIndex';

/** A reaction that is not serious, such as a steroid's high sugar, is often lived with. */
export type Reaction = {culprit: ResolvedAllergy; isSerious: boolean};

const SERIOUS =
  'allerg\\w+|hypersensitiv\\w+|anaphyla\\w+|angio ?o?edema|sjs|johnson(?: syndrome)?|dress|reaction|eruption|rash|jaundice|hepatitis|dili|liver injury|pancreatitis|agranulocytosis|rhabdomyolysis|dystonia|bronchospasm';
const IS_SERIOUS = new RegExp(`\\b(?:${SERIOUS})\\b`);
const CULPRIT_AFTER = new RegExp(
  `\\b(?:due to|secondary to|(?:caused|induced) by|intoleran\\w+ (?:to|of)|(?:${SERIOUS}) (?:to|with|after|from)) (.+)`,
);
const CULPRIT_BEFORE = /((?:\S+ )?(\S+))[ -](?:induced|intoleran|toxicity|allerg|hypersensitiv)/;
const WANT_OF_IT = /deficien|\blow\b|lack|miss|stop|withdraw|resistan/;

/** A guess is not taken here, and nor is a food or vitamin, as in "glucose intolerance". */
const namesMedicine = (
  {ingredients, classes, otherWords}: ResolvedAllergy,
  knowledge: SafetyKnowledge,
) =>
  otherWords.length === 0 &&
  (classes.length > 0 ||
    ingredients.some(
      name => !lexiconOf(knowledge).ingredients.get(name)?.classes.includes('overlap-is-usual'),
    ));

const readClause = (clause: string, knowledge: SafetyKnowledge): Reaction[] => {
  const culprit = [CULPRIT_AFTER, CULPRIT_BEFORE]
    .flatMap(pattern => pattern.exec(clause)?.slice(1) ?? [])
    .filter(text => !WANT_OF_IT.test(text))
    .map(text => resolveAllergy(text, knowledge))
    .find(each => namesMedicine(each, knowledge));
  const isNotOwn = () =>
    readConditionTerms(clause, knowledge).some(({cue = ''}) =>
      /^(denies|relative|family)/.test(cue),
    );
  return culprit && !isNotOwn() ? [{culprit, isSerious: IS_SERIOUS.test(clause)}] : [];
};

const readerOf = oncePer((knowledge: SafetyKnowledge) =>
  remember(text =>
    text
      .toLowerCase()
      .split(/[,;()\n]|\b(?:in )?\d{4}\b/)
      .flatMap(clause => readClause(clause.trim(), knowledge)),
  ),
);

/** The medicines that a condition blames, as in "SJS with carbamazepine" or "statin intolerance". */
export const readReactions = (text: string, knowledge: SafetyKnowledge) =>
  readerOf(knowledge)(text);
