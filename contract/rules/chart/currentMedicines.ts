import type {SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {daysBetween, shiftDate} from '../calendar';
import {oncePer} from '../medicines/oncePer';
import {isSameProduct, isSameTreatment, standsInFor} from '../safety/checkDuplicates';
import type {FindMedicine} from '../safety/contents';
import {readExposure, type CheckedItem, type Exposure} from '../safety/exposure';
import {withFields} from '../withFields';
import {isLongTermExposure} from './isLongTerm';
import {
  type Course,
  isKeptToo,
  type MedicineHistory,
  sinceSummary,
  type TakenMedicine,
} from './medicineHistory';

export type CurrentMedicine<Item = CheckedItem> = TakenMedicine<Item> & {
  /** The days since a long-term medicine's supply ran out, or 0. */
  refillOverdueDays: number;
};

export type Catalogue = {findMedicine: FindMedicine; knowledge: SafetyKnowledge};

type Change<Item> = {
  order: string;
  started: Course<Item>[];
  stoppedId?: string;
  /** Handed over though cancelled. It lasts only its days, and ends no other medicine. */
  isUnintended?: boolean;
  confirmedWarnings?: MedicineHistory['prescriptions'][number]['confirmedWarnings'];
};
type Entry<Item> = {medicine: TakenMedicine<Item>; exposure: Exposure};

/** A medicine from elsewhere has no length. Its directions are read, and continued, as a month's. */
const DAYS_FROM_ELSEWHERE = 30;

/** Oldest first. Every tie is broken, so that the device and the server reach the same list. */
const listChanges = <Item extends CheckedItem>({
  prescriptions,
  fromElsewhere,
  stops,
}: MedicineHistory<Item>) => {
  const orderOf = (at: string, rank: number, id: string) =>
    `${new Date(at).toISOString()} ${rank} ${id}`;
  const changes: Change<Item>[] = [
    ...fromElsewhere.map(({medicineId, name, dose, frequency, date, at}) => ({
      order: orderOf(at, 0, medicineId),
      started: [
        {
          medicineId,
          name,
          dose,
          frequency,
          days: DAYS_FROM_ELSEWHERE,
          instructions: '',
          isLongTerm: true,
          prescriptionId: null,
          doctorId: null,
          startDate: date,
          endDate: null,
          isNotSupplied: false,
        },
      ],
    })),
    ...prescriptions.map(
      ({id, doctorId, status, date, at, items, notSupplied = [], confirmedWarnings}) => ({
        order: orderOf(at, 1, id),
        isUnintended: status === 'cancelled',
        confirmedWarnings,
        started: items.map(item =>
          withFields(item, {
            prescriptionId: id,
            doctorId,
            startDate: date,
            endDate: shiftDate(date, item.days - 1),
            isNotSupplied: notSupplied.includes(item.medicineId),
            ...((status === 'cancelled' || item.isGivenHere) && {isLongTerm: false}),
          }),
        ),
      }),
    ),
    ...stops.map(({medicineId, at}) => ({
      order: orderOf(at, 2, medicineId),
      started: [],
      stoppedId: medicineId,
    })),
  ];
  return changes.sort((a, b) => (a.order < b.order ? -1 : 1));
};

export const isTakenOn = (
  day: string,
  {isLongTerm, endDate}: Pick<CurrentMedicine, 'isLongTerm' | 'endDate'>,
) => isLongTerm || (endDate ?? day) >= day;

/** Renewals repeat the same few items, so each is read once. */
const readerOf = oncePer(({findMedicine, knowledge}: Catalogue) => {
  const exposures = new Map<string, Exposure>();
  return (item: CheckedItem) => {
    const {medicineId, name, dose, frequency, days, instructions} = item;
    const marks = [item.isLongTerm, item.isGivenHere];
    const key = [medicineId, name, dose, frequency, days, instructions, ...marks].join('\n');
    const exposure =
      exposures.get(key) ?? readExposure(item, findMedicine(medicineId), {}, knowledge);
    exposures.set(key, exposure);
    return exposure;
  };
});

const isTakenWith = <Item>(newer: Entry<Item>, old: Entry<Item>) =>
  newer.medicine.takenWith?.includes(old.exposure.item.medicineId);

/** The newer entries that take the place of this one while they run. */
const listInterruptions = <Item>(entries: Entry<Item>[], entry: Entry<Item>) =>
  entries
    .slice(0, entries.indexOf(entry))
    .filter(
      newer =>
        !newer.exposure.item.isGivenHere &&
        newer.medicine.prescriptionId !== entry.medicine.prescriptionId &&
        !isTakenWith(newer, entry) &&
        isSameTreatment(newer.exposure, entry.exposure),
    );

/**
 * Of the same treatment, the other products that go on beside a new item: those that were already
 * taken with it, that the doctor kept too, or that were noted from elsewhere on the same day.
 */
const listTakenWith = <Item extends CheckedItem>(
  item: Course<Item>,
  exposure: Exposure,
  related: Entry<Item>[],
  {confirmedWarnings = []}: Change<Item>,
) => {
  const running = related.filter(
    old => !old.exposure.item.isGivenHere && listInterruptions(related, old).length === 0,
  );
  const others = running.filter(old => !isSameProduct(exposure, old.exposure));
  const isRefill = others.length < running.length;
  return others
    .map(({medicine}) => medicine)
    .filter(
      old =>
        isRefill ||
        isKeptToo(confirmedWarnings, old) ||
        (item.endDate === null && old.endDate === null && item.startDate === old.startDate),
    )
    .map(({medicineId}) => medicineId);
};

const toEntry = <Item extends CheckedItem>(
  item: Course<Item>,
  exposure: Exposure,
  earlier: Entry<Item>[],
  change: Change<Item>,
  knowledge: SafetyKnowledge,
): Entry<Item> => {
  const related = earlier.filter(entry => isSameTreatment(exposure, entry.exposure));
  const renewed = related.map(({medicine}) => medicine);
  // A few days' supply of what is already taken long-term does not end it.
  const isLongTerm =
    item.isLongTerm ??
    (renewed.some(old => old.isLongTerm && old.endDate && old.medicineId === item.medicineId) ||
      isLongTermExposure(exposure, knowledge));
  const [takenSince = item.startDate] = renewed.map(old => old.takenSince).sort();
  const takenWith = listTakenWith(item, exposure, related, change);
  const fields = {isLongTerm, takenSince, ...(takenWith.length > 0 && {takenWith})};
  return {exposure, medicine: withFields(item, fields)};
};

/**
 * A short course at another strength, such as a steroid burst, only interrupts a long-term one.
 * What is given in the clinic is extra to whatever the patient takes.
 */
const replaces = <Item extends CheckedItem>(
  next: Entry<Item>,
  old: Entry<Item>,
  knowledge: SafetyKnowledge,
) => {
  if (next.exposure.item.isGivenHere || isTakenWith(next, old)) {
    return false;
  }
  if (old.medicine.isNotSupplied && standsInFor(next.exposure, old.exposure, knowledge)) {
    return true;
  }
  const isInterruption =
    old.medicine.isLongTerm &&
    !next.medicine.isLongTerm &&
    next.exposure.item.isLongTerm === undefined &&
    next.medicine.medicineId !== old.medicine.medicineId;
  return !isInterruption && isSameTreatment(next.exposure, old.exposure);
};

/** A prescription with an item not supplied is always in the history, so its marks are the latest. */
const listSummarised = <Item extends CheckedItem>({
  summary,
  prescriptions,
}: MedicineHistory<Item>) =>
  (summary?.medicines ?? []).map(medicine => ({
    ...medicine,
    isNotSupplied: prescriptions.some(
      ({id, notSupplied}) =>
        id === medicine.prescriptionId && notSupplied?.includes(medicine.medicineId),
    ),
  }));

const applyChanges = <Item extends CheckedItem>(
  before: Entry<Item>[],
  changes: Change<Item>[],
  catalogue: Catalogue,
) => {
  const {knowledge} = catalogue;
  const read = readerOf(catalogue);
  let entries = before;
  for (const change of changes) {
    const {started, stoppedId, isUnintended} = change;
    const day = started[0]?.startDate;
    const earlier = entries.filter(
      ({medicine}) => medicine.medicineId !== stoppedId && (!day || isTakenOn(day, medicine)),
    );
    const added = started.map(item => toEntry(item, read(item), earlier, change, knowledge));
    const kept = earlier.filter(
      old => isUnintended || !added.some(next => replaces(next, old, knowledge)),
    );
    entries = [...added, ...kept];
  }
  return entries;
};

const replay = <Item extends CheckedItem>(history: MedicineHistory<Item>, catalogue: Catalogue) => {
  const read = readerOf(catalogue);
  const summarised = listSummarised(history).map((medicine): Entry<Item> => ({
    medicine,
    exposure: read(medicine),
  }));
  return applyChanges(summarised, listChanges(sinceSummary(history)), catalogue);
};

/** What the patient was taking after the last change, with any that a short course interrupts. */
export const listTaken = <Item extends CheckedItem>(
  history: MedicineHistory<Item>,
  catalogue: Catalogue,
) => replay(history, catalogue).map(({medicine}) => medicine);

/** For each of `listTaken`, its last day (null until stopped) and the last before a refill is overdue. */
export const listLastDays = (history: MedicineHistory, catalogue: Catalogue) =>
  replay(history, catalogue).map((entry, _index, entries) => {
    const {medicineId, isLongTerm, endDate} = entry.medicine;
    const ends = [entry, ...listInterruptions(entries, entry)].flatMap(
      ({medicine}) => medicine.endDate ?? [],
    );
    return {
      medicineId,
      lastDay: isLongTerm ? null : endDate,
      supplyEnd: isLongTerm && endDate ? ends.sort().at(-1) : undefined,
    };
  });

const listCurrent = <Item>(entries: Entry<Item>[], today: string) => {
  const taken = entries.filter(({medicine}) => isTakenOn(today, medicine));
  return taken
    .filter(entry => listInterruptions(taken, entry).length === 0)
    .map(({medicine}) => medicine);
};

/** What the patient takes today, newest first. */
export const listCurrentMedicines = <Item extends CheckedItem>(
  history: MedicineHistory<Item>,
  catalogue: Catalogue & {today: string},
): CurrentMedicine<Item>[] => {
  const {today} = catalogue;
  return listCurrent(replay(history, catalogue), today).map(medicine =>
    withFields(medicine, {
      refillOverdueDays: Math.max(0, daysBetween(medicine.endDate ?? today, today)),
    }),
  );
};

/** What is taken and what is current: now, and after any one more item. It reads the history once. */
export const previewMedicines = <Item extends CheckedItem>(
  history: MedicineHistory<Item>,
  catalogue: Catalogue & {today: string},
) => {
  const {today} = catalogue;
  const now = replay(history, catalogue);
  const toLists = (entries: Entry<Item>[]) => ({
    taken: entries.map(({medicine}) => medicine),
    current: listCurrent(entries, today),
  });
  const after = (item: Item) => {
    const prescriptions = [{id: '', doctorId: '', date: today, at: today, items: [item]}];
    const changes = listChanges({prescriptions, fromElsewhere: [], stops: []});
    return toLists(applyChanges(now, changes, catalogue));
  };
  return {...toLists(now), after};
};
