import {comparePhones} from '../../../../../contract/rules/patients/lookAlikes';
import type {Patient} from '../../../../../contract/schemas/patients';
import type {Questions} from '../createQuestions';
import {type Details, toEntry} from './compareEntries';
import {createEntryIndex, surestFirst} from './createEntryIndex';
import {describePatient, type FilePerson, unlessPlain} from './joinRows';

export type KnownPatient = Details &
  Pick<Patient, 'id' | 'code' | 'lastVisitDate'> & {
    /** Has prescriptions, or was merged into a record that may. */
    isInUse: boolean;
    /** Resolved, or entered in error. */
    endedConditions: string[];
  };

const areTwo = (a: FilePerson, b: FilePerson) =>
  [a, b].every(({patient}) => patient.formerCodes.length > 0) ||
  comparePhones(a.entry.person, b.entry.person) === 'otherPhone';

/** Finds the registered patient that each person of a file is. The surest claim to one comes first. */
export const matchPatients = (
  people: FilePerson[],
  known: KnownPatient[],
  questions: Questions,
  today: string,
) => {
  const byId = new Map<string | undefined, KnownPatient>(known.map(each => [each.id, each]));
  const matches = new Map<FilePerson, KnownPatient>();
  const claimants = new Map<KnownPatient, FilePerson>();
  const claim = (person: FilePerson, patient?: KnownPatient) => {
    if (patient) {
      matches.set(person, patient);
      claimants.set(patient, person);
    }
  };

  people.forEach(person => claim(person, byId.get(person.rows[0].recordId)));
  const others = people.filter(person => !matches.has(person));
  if (others.length === 0 || known.length === 0) {
    return matches;
  }

  const registered = known.map(patient => ({
    patient,
    entry: toEntry(patient, today),
    label: patient.code,
    describe: () => ({...describePatient(patient), code: patient.code}),
  }));
  const index = createEntryIndex<(typeof registered)[number]>();
  registered.forEach(index.add);
  const claims = others.flatMap(person => {
    const options = index.findAlike(person.entry);
    return options[0] ? {person, options, best: options[0]} : [];
  });

  for (const {person, options} of claims.sort((a, b) => surestFirst(a.best, b.best))) {
    const open = options.map(option => {
      const rival = claimants.get(option.other.patient);
      if (rival && areTwo(person, rival)) {
        return {...option, sameness: 'possible' as const};
      }
      return rival || person.patient.isDead ? unlessPlain(option) : option;
    });
    claim(person, questions.settle(person, open.sort(surestFirst))?.patient);
  }
  return matches;
};
