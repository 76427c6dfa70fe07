import type {ChartKnowledge, KnownCondition} from '../../schemas/chartKnowledge';
import {oncePer} from '../medicines/oncePer';
import {remember} from '../medicines/remember';
import {conditionIndexOf, readConditionTerms, type Term} from './conditionIndex';
import {findExcluded, splitTerms, type MentionStatus} from './conditionScope';

type Mention = Pick<KnownCondition, 'id' | 'name' | 'nameHi'> & {status: MentionStatus};

export type ConditionsReading = {
  mentions: Mention[];
  /** The parts of the text that name nothing known, and so count in no check. */
  unrecognised: string[];
  isRecognised: boolean;
};

const namesCondition = (terms: Term[]) => terms.some(({condition}) => condition);
const startsPart = ({cue, text}: Term) => cue === 'and' || cue === 'or' || text === 'with';

/** The words that can give a condition its stage: those round it, and a clause of them after it. */
const wordsAround = (clause: Term[], at: number, next: Term[] = []) => {
  const following = [...clause.slice(at + 1), ...(namesCondition(next) ? [] : next)];
  const end = following.findIndex(({condition, cue}) => condition ?? cue?.startsWith('denies'));
  const own = end < 0 ? following : following.slice(0, end);
  const [beforeJoiner = []] = following[end]?.condition
    ? splitTerms([{text: ''}, ...own], startsPart)
    : [own];
  const [preceding = []] = splitTerms(
    clause.slice(0, at + 1).reverse(),
    term => term !== clause[at] && (Boolean(term.condition) || startsPart(term)),
  );
  return [...beforeJoiner, ...preceding].map(({text}) => text);
};

const refine = (condition: KnownCondition, words: string[], {conditions}: ChartKnowledge) =>
  conditions.find(
    ({implies: [general = ''], qualifiers}) =>
      qualifiers.some(word => words.includes(word)) &&
      (general === condition.id ||
        (condition.qualifiers.length === 0 && condition.implies.includes(general))),
  );

const listUnrecognised = (clause: Term[], {conditions}: ChartKnowledge) => {
  const isUnknown = ({cue, text}: Term) =>
    !cue && !/^(stage)?\d/.test(text) && !conditions.some(each => each.qualifiers.includes(text));
  const treatedFrom = clause.findIndex(({cue}) => cue === 'treatment');
  return splitTerms(treatedFrom < 0 ? clause : clause.slice(0, treatedFrom), startsPart)
    .filter(part => !namesCondition(part) && part.some(isUnknown))
    .map(part => part.flatMap(({text, cue}) => (cue === 'ended' ? [] : text)).join(' '));
};

const read = (text: string, knowledge: ChartKnowledge): ConditionsReading => {
  const mentions = new Map<string, Mention>();
  const unrecognised: string[] = [];
  for (const sentence of splitTerms(
    readConditionTerms(text, knowledge),
    term => term.text === ';',
  )) {
    const clauses = splitTerms(sentence, term => term.text === ',');
    const excluded = findExcluded(clauses);
    clauses.forEach((clause, index) => {
      unrecognised.push(...listUnrecognised(clause, knowledge));
      clause.forEach((term, at) => {
        if (!term.condition) {
          return;
        }
        const status = excluded.get(term) ?? 'present';
        const staged = refine(
          term.condition,
          wordsAround(clause, at, clauses[index + 1]),
          knowledge,
        );
        const general = staged?.implies.includes(term.condition.id) ? undefined : term.condition;
        for (const {id, name, nameHi} of [general, staged].filter(each => each !== undefined)) {
          mentions.set(`${id} ${status}`, {id, name, nameHi, status});
        }
      });
    });
  }
  const isRecognised = mentions.size > 0 && unrecognised.length === 0;
  return {mentions: [...mentions.values()], unrecognised, isRecognised};
};

const readerOf = oncePer((knowledge: ChartKnowledge) => remember(text => read(text, knowledge)));

/** Reads a condition or a diagnosis as a doctor writes it. One line may name several. */
export const readConditions = (text: string, knowledge: ChartKnowledge) =>
  readerOf(knowledge)(text);

/** The conditions that a text gives the patient, with all that they imply. */
export const conditionIdsOf = (text: string, knowledge: ChartKnowledge) => [
  ...new Set(
    readConditions(text, knowledge)
      .mentions.filter(({status}) => status === 'present')
      .flatMap(({id}) => conditionIndexOf(knowledge).withImplied(id))
      .map(({id}) => id),
  ),
];
