import type {Condition} from '../../schemas/chart';
import type {LabValue} from '../../schemas/labValues';
import type {Language} from '../../schemas/languages';
import type {Patient} from '../../schemas/patients';
import type {PrintedItem} from '../../schemas/prescriptions';
import type {Visit, Vitals} from '../../schemas/visits';
import {daysBetween, shiftDate} from '../calendar';
import {joinPresent} from '../directions/wording/phrases';
import {describeDate} from '../paper/pageWords';
import {toVitalFacts} from '../paper/toVisitSheet';
import {ageOn} from '../patients/age';
import {latestOfDay} from '../visits/latestOfDay';
import {LETTER_WORDS} from './letterWords';

export const LETTER_TEMPLATES = ['sickLeave', 'fitness', 'referral'] as const;

const RESULT_DAYS = 90;
const MOST_RESULTS = 12;

export type LetterChoices = {
  template: (typeof LETTER_TEMPLATES)[number];
  language: Language;
  /** The first day of rest, or of being fit. */
  from?: string;
  days?: number;
  referTo: string;
};

type Worded = Pick<PrintedItem, 'name' | 'genericName' | 'wording'>;

/** The visit's notes are not among these. Lists are newest first. */
export type LetterFacts = {
  patient: Patient;
  visit: Pick<Visit, 'date' | 'diagnosis' | 'printsDiagnosis'>;
  conditions: readonly Pick<Condition, 'text' | 'status'>[];
  vitals: readonly Vitals[];
  given: Worded[];
  medicines: Worded[];
  labValues: readonly Pick<LabValue, 'test' | 'value' | 'unit' | 'takenOn'>[];
};

/** The one paragraph that the form's fields decide. */
export const wordChoices = ({template, language, from, days, referTo}: LetterChoices) => {
  const words = LETTER_WORDS[language];
  if (template === 'referral') {
    return joinPresent([referTo && `${words.to}: ${referTo}`, words.greeting], '\n\n');
  }
  if (template === 'fitness') {
    return from ? words.fitFrom(describeDate(from)) : words.fit;
  }
  if (!from || !days) {
    return words.rest;
  }
  const [first, last] = [describeDate(from), describeDate(shiftDate(from, days - 1))];
  return days === 1 ? words.restOn(first) : words.restFor(days, first, last);
};

const toLine = (label: string, values: string[]) =>
  values.length > 0 && `${label}: ${values.join(', ')}`;

const toList = (label: string, values: string[]) =>
  values.length > 0 && [`${label}:`, ...values.map(value => `- ${value}`)].join('\n');

/** A private diagnosis stays out even if it was also kept as a condition. */
const listConditions = ({conditions, visit}: LetterFacts) => {
  const withheld = visit.printsDiagnosis ? '' : visit.diagnosis.toLowerCase();
  return conditions
    .filter(({text, status}) => status === 'active' && !withheld.includes(text.toLowerCase()))
    .map(({text}) => text);
};

const listResults = ({labValues, visit}: LetterFacts) =>
  labValues
    .filter(each => each === labValues.find(({test}) => test === each.test))
    .filter(({takenOn}) => daysBetween(takenOn, visit.date) <= RESULT_DAYS)
    .slice(0, MOST_RESULTS)
    .map(({test, value, unit, takenOn}) =>
      joinPresent([test, value, unit ?? '', `(${describeDate(takenOn)})`], ' '),
    );

const wordChart = (facts: LetterFacts, language: Language) => {
  const words = LETTER_WORDS[language];
  const {date} = facts.visit;
  const {allergies, allergiesAsked, pregnancyDueDate, isBreastfeeding} = facts.patient;
  const noAllergy = allergiesAsked ? words.noneKnown : words.notAsked;
  const readings = facts.vitals.filter(each => each.date === date && !each.enteredInErrorAt);
  const vitals = toVitalFacts(latestOfDay(readings, date)).flatMap(({label, value}) =>
    value ? `${label} ${value}` : [],
  );
  const wordItem = ({name, genericName, wording}: Worded) =>
    joinPresent([name + (genericName ? ` [${genericName}]` : ''), wording[language]], ': ');
  const lines = [
    toLine(words.vitals, vitals),
    toLine(words.conditions, listConditions(facts)),
    !!pregnancyDueDate && toLine(words.dueDate, [describeDate(pregnancyDueDate)]),
    isBreastfeeding && words.breastfeeding,
    toLine(words.allergies, allergies.length > 0 ? allergies : [noAllergy]),
  ];
  return [
    joinPresent(lines, '\n'),
    toList(words.given, facts.given.map(wordItem)),
    toList(words.medicines, facts.medicines.map(wordItem)),
    toList(words.results, listResults(facts)),
  ];
};

/** A first text for the doctor to edit. A certificate goes to an employer, so it has no chart. */
export const fillLetter = (facts: LetterFacts, choices: LetterChoices) => {
  const {patient, visit} = facts;
  const words = LETTER_WORDS[choices.language];
  const {count, unit} = ageOn(patient.dob, visit.date);
  const details = [words.age(count, unit, patient.dobIsEstimate), words.sexes[patient.sex]];
  const person = `${patient.name} (${joinPresent(details, ', ')})`;
  const date = describeDate(visit.date);
  const diagnosis =
    visit.printsDiagnosis && !!visit.diagnosis && toLine(words.diagnosis, [visit.diagnosis]);
  const paragraphs =
    choices.template === 'referral'
      ? [
          wordChoices(choices),
          words.refers(person, date),
          diagnosis,
          ...wordChart(facts, choices.language),
          words.thanks,
        ]
      : [words.certifies(person, date), diagnosis, wordChoices(choices)];
  return joinPresent(paragraphs, '\n\n');
};
