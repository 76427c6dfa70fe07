import type {Prescription, Warning} from '../../schemas/prescriptions';
import type {CheckedItem} from '../safety/exposure';

type Dated = {date: string; at: string};
type ConfirmedWarning = Pick<Warning, 'key' | 'medicineIds'>;
type AnsweredWarning = ConfirmedWarning & Partial<Pick<Warning, 'rule' | 'values'>>;
type ItemFromElsewhere = CheckedItem & {instructions: string};

export type Course<Item> = (Item | ItemFromElsewhere) & {
  /** These three are null for a medicine from elsewhere. */
  prescriptionId: string | null;
  doctorId: string | null;
  endDate: string | null;
  startDate: string;
  isNotSupplied: boolean;
};

export type TakenMedicine<Item> = Course<Item> & {
  /** When it was first taken, through every renewal and change of strength since. */
  takenSince: string;
  isLongTerm: boolean;
  /** The IDs of its other strengths or brands that are taken as well. It interrupts none of them. */
  takenWith?: string[];
};

/** It lapses after `lastDay`, unless its medicines are renewed. */
export type Confirmation = ConfirmedWarning & {doctorId: string; lastDay: string};

export type MedicineHistory<Item extends CheckedItem = CheckedItem> = {
  /** Stands for every change before `until`, so that years of renewals need not be read. */
  summary?: {until: string; medicines: TakenMedicine<Item>[]; confirmations: Confirmation[]} | null;
  /** Those that were sent or dispensed, and what was handed over of a cancelled one. */
  prescriptions: readonly (Dated & {
    id: string;
    doctorId: string;
    status?: Prescription['status'];
    items: readonly Item[];
    notSupplied?: readonly string[];
    confirmedWarnings?: readonly AnsweredWarning[];
  })[];
  fromElsewhere: readonly (Dated &
    Pick<CheckedItem, 'medicineId' | 'name' | 'dose' | 'frequency'>)[];
  stops: readonly {medicineId: string; at: string}[];
};

/** The doctor was offered to replace this earlier item, and chose Keep both. */
export const isKeptToo = (
  confirmed: readonly AnsweredWarning[],
  {prescriptionId, name}: Pick<Course<CheckedItem>, 'prescriptionId' | 'name'>,
) =>
  confirmed.some(
    ({rule, values}) =>
      rule === 'stillUndispensed' &&
      values?.prescriptionId === prescriptionId &&
      values?.other === name,
  );

/** The changes that the summary does not cover, or those of them that came before an instant. */
export const sinceSummary = <Item extends CheckedItem>(
  {summary, prescriptions, fromElsewhere, stops}: MedicineHistory<Item>,
  before?: string,
): MedicineHistory<Item> => {
  const from = summary ? Date.parse(summary.until) : -Infinity;
  const to = before ? Date.parse(before) : Infinity;
  const isWanted = ({at}: {at: string}) => Date.parse(at) >= from && Date.parse(at) < to;
  return {
    summary,
    prescriptions: prescriptions.filter(isWanted),
    fromElsewhere: fromElsewhere.filter(isWanted),
    stops: stops.filter(isWanted),
  };
};

/** The history as it will be once some prescribed items are cancelled or replaced. */
export const withoutItems = <History extends MedicineHistory>(
  history: History,
  isWithdrawn: (prescriptionId: string | null, item: CheckedItem) => boolean,
): History => ({
  ...history,
  summary: history.summary && {
    ...history.summary,
    medicines: history.summary.medicines.filter(each => !isWithdrawn(each.prescriptionId, each)),
  },
  prescriptions: history.prescriptions
    .map(each => ({...each, items: each.items.filter(item => !isWithdrawn(each.id, item))}))
    .filter(({items}) => items.length > 0),
});

export const listMedicineIds = ({summary, prescriptions, fromElsewhere}: MedicineHistory) =>
  [
    ...(summary?.medicines ?? []),
    ...prescriptions.flatMap(({items}) => items),
    ...fromElsewhere,
  ].map(({medicineId}) => medicineId);
