import {nameWords} from '../../../../../contract/rules/patients/searchKeys';
import {idInput} from '../../../../../contract/schemas/common';
import type {Sought} from '../plan';
import {type Candidate, numbersOf} from './matchPatients';

// Past these, reading every patient is the quicker way.
const MAX_ROWS = 2000;
const MAX_LOOK_UPS = 20_000;

/** A namesake's keys begin with the same words, in any order. Two of them narrow it enough. */
const startsOf = (words: string[]) =>
  words.flatMap(key =>
    words.length === 1
      ? {key, start: ` ${key} `}
      : words.filter(next => next !== key).map(next => ({key, start: ` ${key} ${next} `})),
  );

/** Covers everyone that `matchPatients` could pair with these rows. Undefined means all. */
export const describeSought = (candidates: Candidate[]): Sought | undefined => {
  if (candidates.length > MAX_ROWS) {
    return undefined;
  }
  const names: Sought['names'] = [];
  for (const {patient} of candidates) {
    const starts = startsOf([...new Set(nameWords(patient.name))]);
    if (starts.length === 0 || names.length + starts.length > MAX_LOOK_UPS) {
      return undefined;
    }
    // A number pairs two records whatever their birth dates.
    const dob = numbersOf(patient).length > 0 ? undefined : patient.dob;
    names.push(...starts.map(start => ({...start, dob})));
  }
  const ids = candidates.flatMap(({patient, importedAs}) => [
    importedAs ?? '',
    patient.exportedId ?? '',
  ]);
  return {ids: ids.filter(id => idInput.safeParse(id).success), names};
};
