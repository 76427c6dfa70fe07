import {countSlips} from '../../../../../contract/rules/medicines/spelling';
import type {CreateMedicineInput} from '../../../../../contract/schemas/medicines';
import type {Questions, Sameness} from '../createQuestions';
import {describeMedicine, type MedicineField, productOf, textOf} from './medicineParts';

export type FileMedicine = {
  row: number;
  medicine: CreateMedicineInput;
  digests: string[];
  exportedId?: string;
};

export type KnownMedicine = {
  id: string;
  medicine: CreateMedicineInput;
  /** What its row said in the last file that changed it, and the IDs of its neighbours there. */
  origin?: {digests: string[]; neighbours: string[]};
};

type KeyOf = (medicine: CreateMedicineInput) => string;

const MAX_COMPARED = 50;

const groupBy = <Item>(items: Item[], keyOf: (item: Item) => string | undefined) => {
  const groups = new Map<string | undefined, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (key && !groups.get(key)?.push(item)) {
      groups.set(key, [item]);
    }
  }
  return groups;
};

const numbersIn = (text: string) => text.match(/[\d.]+/g)?.join() ?? '';

const nameOf: KeyOf = medicine => textOf(medicine, 'name');

/** A blank differs from nothing, and compositions differ only in their amounts. */
const differ = (a: CreateMedicineInput, b: CreateMedicineInput, field: MedicineField) => {
  const read = field === 'composition' ? numbersIn : String;
  const [ours, theirs] = [a, b].map(each => read(textOf(each, field)));
  return Boolean(ours && theirs) && ours !== theirs;
};

const conflictsOf = (a: CreateMedicineInput, b: CreateMedicineInput) =>
  (['form', 'strength', 'composition'] as const).filter(field => differ(a, b, field));

/** Finds the clinic's medicine that each of a file's is, or corrects. None answers for two. */
export const matchMedicines = (
  listed: FileMedicine[],
  known: KnownMedicine[],
  questions: Questions,
) => {
  const matches = new Map<FileMedicine, KnownMedicine>();
  const takenIds = new Set<string>();
  const isFree = ({id}: KnownMedicine) => !takenIds.has(id);

  const matchBy = (
    keyOfRow: (each: FileMedicine) => string | undefined,
    keyOfKnown: (each: KnownMedicine) => string | undefined,
    choose = (_each: FileMedicine, others: KnownMedicine[]): KnownMedicine | undefined => others[0],
  ) => {
    const groups = groupBy(known.filter(isFree), keyOfKnown);
    for (const each of groups.size > 0 ? listed.filter(one => !matches.has(one)) : []) {
      const others = groups.get(keyOfRow(each))?.slice(0, MAX_COMPARED).filter(isFree) ?? [];
      const match = choose(each, others);
      if (match) {
        matches.set(each, match);
        takenIds.add(match.id);
      }
    }
  };

  const matchAlike = (
    keyOf: KeyOf,
    judge: (ours: CreateMedicineInput, other: KnownMedicine) => Sameness | undefined,
  ) =>
    matchBy(
      ({medicine}) => keyOf(medicine),
      ({medicine}) => keyOf(medicine),
      ({row, medicine}, others) => {
        const options = others.flatMap(match => {
          const sameness = judge(medicine, match);
          const other = {match, label: match.id, describe: () => describeMedicine(match.medicine)};
          return sameness ? {sameness, other} : [];
        });
        const ours = {label: String(row), describe: () => describeMedicine(medicine)};
        return questions.settle(ours, options)?.match;
      },
    );

  const listedByName = groupBy(listed, ({medicine}) => nameOf(medicine));
  const knownByName = groupBy(known, ({medicine}) => nameOf(medicine));
  const namedIds = new Set(
    [...listedByName.keys()].flatMap(name => knownByName.get(name)?.map(({id}) => id) ?? []),
  );
  const isOnlyOneSoNamed = (medicine: CreateMedicineInput) =>
    [listedByName, knownByName].every(byName => byName.get(nameOf(medicine))?.length === 1);

  // A file that lists a medicine's old neighbours, and not the medicine as it was, corrects it.
  // One that does not may be adding another strength.
  const judgeCorrection = ({id, origin}: KnownMedicine, mayBeAlone: boolean): Sameness => {
    const neighbours = origin?.neighbours.filter(other => other !== id) ?? [];
    const found = neighbours.filter(other => takenIds.has(other) || namedIds.has(other));
    const isSameList = neighbours.length > 0 ? 2 * found.length >= neighbours.length : mayBeAlone;
    return origin && isSameList ? 'probable' : 'possible';
  };

  matchBy(
    ({exportedId}) => exportedId,
    ({id}) => id,
  );
  matchAlike(productOf, () => 'plain');
  matchBy(
    ({digests}) => digests[0],
    ({origin}) => origin?.digests[0],
  );
  matchAlike(
    medicine => textOf(medicine, 'name', 'form', 'strength'),
    (ours, {medicine}) => (differ(ours, medicine, 'composition') ? undefined : 'plain'),
  );
  matchAlike(nameOf, (ours, other) => {
    const conflicts = conflictsOf(ours, other.medicine);
    if (conflicts.length === 0) {
      return isOnlyOneSoNamed(ours) ? 'plain' : 'possible';
    }
    const isOtherProduct = conflicts.includes('form') && conflicts.length > 1;
    return isOtherProduct ? undefined : judgeCorrection(other, conflicts[0] === 'composition');
  });
  matchAlike(
    medicine => (medicine.composition ? textOf(medicine, 'form', 'strength', 'composition') : ''),
    (ours, other) => {
      const [a, b] = [nameOf(ours), nameOf(other.medicine)];
      const isRespelt = numbersIn(a) === numbersIn(b) && countSlips(a, b) === 1;
      return isRespelt ? judgeCorrection(other, false) : undefined;
    },
  );
  return matches;
};
