import {randomUUID} from 'node:crypto';

import {RowFault} from '../cells/cells';
import {createQuestions} from '../createQuestions';
import {
  type ListKnown,
  type ListPlan,
  type Origins,
  type PlanRequest,
  PREVIEW_RECORDS,
  type Step,
} from '../plan';
import type {Table} from '../spreadsheet/readTable';
import {amendmentOf, checkConditionCount} from './amendmentOf';
import {compactRecord} from './compact';
import {describeSought} from './describeSought';
import {describePatient, type FilePerson, joinRows} from './joinRows';
import {type KnownPatient, matchPatients} from './matchPatients';
import {type FilePatient, readPatient} from './readPatient';
import {readRows} from './readRows';
import type {PatientChange} from './savePatients';
import {surveyColumns} from './surveyColumns';

/** Checking a registered patient's prescriptions again takes as long as adding this many newcomers. */
const RECHECK_WEIGHT = 20;

const highestNumber = (patients: FilePatient[]) =>
  patients
    .flatMap(({code, formerCodes}) => (code ? [code, ...formerCodes] : []))
    .reduce((most, code) => Math.max(most, Number(/^P-(\d{6,8})$/.exec(code)?.[1] ?? 0)), 0);

type Update = Omit<Step<PatientChange>, 'rowDigests'>;

/** Made as they are sent, so that they are never all in memory. Null stands for a newcomer. */
function* toSteps(outcomes: Map<FilePerson, Update | null>): Iterable<Step<PatientChange>> {
  for (const [person, update] of outcomes) {
    const {exportedId, isDead, conditions, ...patient} = person.patient;
    const rowDigests = person.rows.map(({rowDigest}) => rowDigest);
    const id = randomUUID();
    yield {rowDigests, ...(update ?? {id, change: {newcomer: {...patient, id}, conditions}})};
  }
}

export const planPatients = async (
  table: Table,
  origins: Origins[],
  listKnown: ListKnown,
  request: PlanRequest,
): Promise<ListPlan<PatientChange>> => {
  const survey = surveyColumns(table, request);
  const {question, dates} = survey;
  if (question) {
    return {question, dates};
  }
  const {clinic, choices} = request;
  const {rows, failed, goneCount} = readRows(table, new Map(origins.flat()), row =>
    readPatient(table, row, survey, clinic),
  );

  const questions = createQuestions(choices);
  const people = joinRows(rows, questions, clinic.today);
  const pages = await listKnown(describeSought(people));
  const known = pages.flatMap((page): KnownPatient[] => JSON.parse(page).map(compactRecord));
  const matches = matchPatients(people, known, questions, clinic.today);
  const answered = new Set(questions.asked.flatMap(({row, isAnswered}) => (isAnswered ? row : [])));

  const skippedAs = {known: 0, repeated: rows.length - people.length, gone: goneCount};
  const outcomes = new Map<FilePerson, Update | null>();
  const newcomers: FilePatient[] = [];
  let amended = 0;
  for (const person of people) {
    const {exportedId, isDead, conditions} = person.patient;
    const [{row}] = person.rows;
    const match = matches.get(person);
    const change = match
      ? amendmentOf(match, person, clinic.today)
      : checkConditionCount(conditions);
    if (change instanceof RowFault) {
      person.rows.forEach(each => failed.push({row: each.row, fault: change}));
      skippedAs.repeated -= person.rows.length - 1;
    } else if (match) {
      skippedAs.known++;
      amended += Number(change !== undefined);
      // An answer is kept even where it changes nothing, so that it is not asked for again.
      if (change || answered.has(row.number)) {
        const weight = change?.conditions?.length ? RECHECK_WEIGHT : 1;
        outcomes.set(person, {id: match.id, change, weight});
      }
    } else if (isDead && !exportedId) {
      skippedAs.gone++;
    } else {
      outcomes.set(person, null);
      newcomers.push(person.patient);
    }
  }

  // Whether a row is like an earlier one no longer matters once it has a record of its own.
  const matchedRows = new Set([...matches.keys()].map(person => person.rows[0].row.number));
  return {
    dates,
    steps: toSteps(outcomes),
    failed,
    skippedAs,
    amended,
    toCreate: newcomers.length,
    likelyDuplicates: questions.asked.filter(
      ({row, other, isAnswered}) => isAnswered || !other.row || !matchedRows.has(row),
    ),
    lastNumber: highestNumber(people.map(({patient}) => patient)),
    records: newcomers.slice(0, PREVIEW_RECORDS).map(describePatient),
  };
};
