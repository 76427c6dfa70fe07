import {sameNameStarts} from '../../../../../contract/rules/names/soundKeys';
import {idInput} from '../../../../../contract/schemas/common';
import type {Sought} from '../plan';
import type {FilePerson} from './joinRows';

// Past this, reading every patient is the quicker way.
const MAX_PEOPLE = 1000;

/** Covers everyone that `matchPatients` would compare with these people. Undefined means all. */
export const describeSought = (people: FilePerson[]): Sought | undefined => {
  if (people.length > MAX_PEOPLE) {
    return undefined;
  }
  const gather = (pick: (person: FilePerson) => string | string[]) => [
    ...new Set(people.flatMap(pick)),
  ];
  return {
    ids: gather(({rows}) => idInput.safeParse(rows[0].recordId).data ?? []),
    starts: gather(({entry}) => sameNameStarts(entry.person.name)),
    numbers: gather(({entry}) => entry.numbers),
    phones: gather(({entry}) => entry.person.phones),
    dates: gather(({patient: {dob, dobIsEstimate}}) =>
      dobIsEstimate ? [] : [dob, dob.replace(/-(\d\d)-(0\d|1[0-2])$/, '-$2-$1')],
    ),
  };
};
