import {applyAllergyChange} from '../../../../../contract/rules/patients/allergies';
import {phonesOf} from '../../../../../contract/rules/patients/searchKeys';
import type {Comparable, Questions, Sameness} from '../createQuestions';
import type {SheetRow} from '../spreadsheet/sheet';
import {type Details, type Entry, toEntry} from './compareEntries';
import {createEntryIndex} from './createEntryIndex';
import {conditionsNotIn} from './readConditionCell';
import type {FilePatient} from './readPatient';

export type ReadRow = {
  row: SheetRow;
  patient: FilePatient;
  rowDigest: string;
  /** The record that this row was imported as, or exported from. */
  recordId?: string;
};

/** One person, and the rows that describe them. */
export class FilePerson implements Comparable {
  patient: FilePatient;
  entry: Entry;
  // Most people have none, and an empty list for each would add up.
  private laterRows?: ReadRow[];

  constructor(
    private readonly firstRow: ReadRow,
    today: string,
  ) {
    this.patient = firstRow.patient;
    this.entry = toEntry(firstRow.patient, today);
  }

  get rows(): [ReadRow, ...ReadRow[]] {
    return [this.firstRow, ...(this.laterRows ?? [])];
  }

  addRow(row: ReadRow) {
    (this.laterRows ??= []).push(row);
  }

  get label() {
    return String(this.firstRow.row.number);
  }

  describe() {
    return {...describePatient(this.patient), row: this.firstRow.row.number};
  }
}

export const describePatient = (patient: Details) => ({
  name: patient.name,
  sex: patient.sex,
  dob: patient.dob,
  dobIsEstimate: patient.dobIsEstimate,
  allergies: patient.allergies,
  conditions: patient.conditions,
  diedOn: patient.diedOn ?? undefined,
  details: [...phonesOf(patient), ...patient.formerCodes, patient.address].filter(Boolean),
});

/** A death is never put on someone by default. */
export const unlessPlain = <Option extends {sameness: Sameness}>(option: Option): Option =>
  option.sameness === 'plain' ? option : {...option, sameness: 'possible'};

/** The first row's details, with its blanks filled from the next, and the allergies and conditions of both. */
const combine = (first: FilePatient, next: FilePatient): FilePatient => ({
  ...first,
  ...applyAllergyChange(first, {add: next.allergies, noneKnown: next.allergiesAsked}),
  ...(first.dobIsEstimate && !next.dobIsEstimate && {dob: next.dob, dobIsEstimate: false}),
  formerCodes: [...new Set([...first.formerCodes, ...next.formerCodes])],
  conditions: [...first.conditions, ...conditionsNotIn(next.conditions, first.conditions)],
  phone: first.phone ?? next.phone,
  otherPhones: [...new Set([first, next].flatMap(phonesOf))].slice(1),
  address: first.address || next.address,
  language: first.language ?? next.language,
  lastVisitDate:
    (next.lastVisitDate ?? '') > (first.lastVisitDate ?? '')
      ? next.lastVisitDate
      : first.lastVisitDate,
  isDead: first.isDead || next.isDead,
  diedOn: first.diedOn ?? next.diedOn,
});

/** Gathers a file's rows into people. */
export const joinRows = (rows: ReadRow[], questions: Questions, today: string) => {
  const people: FilePerson[] = [];
  const index = createEntryIndex<FilePerson>();
  const byRecord = new Map<string | undefined, FilePerson>();

  const findEarlier = (person: FilePerson) =>
    questions.settle(
      person,
      index
        .findAlike(person.entry)
        .map(option =>
          person.patient.isDead === option.other.patient.isDead ? option : unlessPlain(option),
        ),
    );

  for (const row of rows) {
    const person = new FilePerson(row, today);
    const earlier = row.recordId ? byRecord.get(row.recordId) : findEarlier(person);
    if (!earlier) {
      people.push(person);
      byRecord.set(row.recordId, person);
      index.add(person);
      continue;
    }
    const before = earlier.patient;
    const patient = combine(before, row.patient);
    earlier.addRow(row);
    Object.assign(earlier, {patient, entry: toEntry(patient, today)});
    const hasNewKeys =
      (['phone', 'dob', 'address'] as const).some(field => patient[field] !== before[field]) ||
      patient.otherPhones.length > before.otherPhones.length ||
      patient.formerCodes.length > before.formerCodes.length;
    if (hasNewKeys) {
      index.add(earlier);
    }
  }
  return people;
};
