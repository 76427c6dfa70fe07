import type {SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {daysBetween} from '../calendar';
import {ageInYears} from '../patients/age';
import {listConditionFacts, type DatedText} from './conditionFacts';
import {sortedBy, type Fact, type NamedFact} from './fact';
import {noticePregnancy} from './noticePregnancy';
import {LONGEST_PREGNANCY_WEEKS} from './pregnancy';
import {
  factsOfBreastfeeding,
  factsOfEarlierMention,
  factsOfPregnancy,
  factsOfUndatedPregnancy,
} from './pregnancyFacts';
import type {Person} from './readLabValue';
import {readReactions, type Reaction} from './readReactions';
import {listResultFacts, type DatedLabValue, type DatedVitals} from './resultFacts';

/** What the checks know of a patient beyond age, weight and allergies. */
export type Chart = {
  sex: Person['sex'];
  /** The active ones, each with the day on which it was recorded. */
  conditions?: readonly DatedText[];
  /** This visit's, with the visit's date. */
  diagnosis?: DatedText | null;
  /** Other visits', newest first. They raise only notes, so the server leaves them out. */
  earlierDiagnoses?: readonly DatedText[];
  pregnancyDueDate?: string | null;
  breastfeedingSince?: string | null;
  /** All that are not withdrawn, or at least the latest of each test. */
  labValues?: readonly DatedLabValue[];
  vitals?: readonly DatedVitals[];
  /** The tests of open orders, which are not called overdue. */
  orderedTests?: readonly string[];
  /** The tests of orders that have a report, which may be a file with no typed values. */
  reportedTests?: readonly DatedText[];
};

export type ChartFacts = {
  /** By the names that the cautions use. */
  byId: ReadonlyMap<string, Fact>;
  reactions: (Reaction & {date: string})[];
};

const CHILDBEARING_YEARS = {from: 12, under: 50};

/** In a baby's diagnosis, "34 weeks gestation" and "breastfeeding" are about the mother. */
export const mayBeMother = (sex: Person['sex'], age: number) =>
  sex !== 'm' && age >= CHILDBEARING_YEARS.from;

const listAgeFacts = (age: number, sex: Person['sex']) => {
  const years = Math.floor(age);
  const shared = {
    topic: 'age',
    identity: 'age',
    words: {en: `Age ${years}`, hi: `उम्र ${years} साल`},
  };
  const facts: NamedFact[] = [['age', {...shared, kind: 'age', figure: {number: years}}]];
  if (sex === 'f' && age >= CHILDBEARING_YEARS.from && age < CHILDBEARING_YEARS.under) {
    facts.push(['childbearing-age', {...shared, kind: 'pregnancy'}]);
  }
  return facts;
};

const listNoticedFacts = ({text, date}: DatedText, today: string, knowledge: SafetyKnowledge) => {
  const {pregnancy, isBreastfeeding} = noticePregnancy(text, date, knowledge);
  return [
    ...(pregnancy?.dueDate ? factsOfPregnancy(pregnancy.dueDate, today) : []),
    ...(pregnancy && !pregnancy.dueDate ? factsOfUndatedPregnancy(date, today) : []),
    ...(isBreastfeeding ? factsOfBreastfeeding(date, today) : []),
  ];
};

const listEarlierFacts = (chart: Chart, today: string, knowledge: SafetyKnowledge) =>
  (chart.earlierDiagnoses ?? [])
    .filter(({date}) => daysBetween(date, today) < LONGEST_PREGNANCY_WEEKS * 7)
    .flatMap(each => factsOfEarlierMention(listNoticedFacts(each, today, knowledge), each.date));

const certaintyOf = ({isLapsed, isVague}: Fact) => (isLapsed ? 0 : 2) + (isVague ? 0 : 1);

/** The surer fact stands, or else the first. Of a stage and a measured eGFR, the worse one does. */
const outranks = (id: string, fact: Fact, other: Fact) =>
  certaintyOf(fact) === certaintyOf(other)
    ? id === 'egfr' && (fact.figure?.number ?? 0) < (other.figure?.number ?? 0)
    : certaintyOf(fact) > certaintyOf(other);

/** The facts that hold today. */
export const readChartFacts = (
  chart: Chart,
  dob: string,
  today: string,
  knowledge: SafetyKnowledge,
): ChartFacts => {
  const {sex, conditions = [], diagnosis, pregnancyDueDate, breastfeedingSince} = chart;
  const age = ageInYears(dob, today);
  const texts = sortedBy(
    diagnosis ? [...conditions, diagnosis] : conditions,
    ({date, text}) => `${date} ${text}`,
  );
  const facts = new Map<string, Fact>();
  for (const [id, fact] of [
    ...listAgeFacts(age, sex),
    ...(pregnancyDueDate ? factsOfPregnancy(pregnancyDueDate, today) : []),
    ...(breastfeedingSince ? factsOfBreastfeeding(breastfeedingSince, today) : []),
    ...(mayBeMother(sex, age)
      ? [
          ...texts.flatMap(text => listNoticedFacts(text, today, knowledge)),
          ...listEarlierFacts(chart, today, knowledge),
        ]
      : []),
    ...texts.flatMap(text => listConditionFacts(text, knowledge)),
    ...listResultFacts(chart, {dob, sex}, today, knowledge),
  ]) {
    const other = facts.get(id);
    if (!other || outranks(id, fact, other)) {
      facts.set(id, fact);
    }
  }
  const reactions = texts.flatMap(({text, date}) =>
    readReactions(text, knowledge).map(reaction => ({...reaction, date})),
  );
  return {byId: facts, reactions};
};
