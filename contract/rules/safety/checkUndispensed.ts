import type {Prescription} from '../../schemas/prescriptions';
import type {SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {daysBetween} from '../calendar';
import {listToDispense} from '../prescribing/givenHere';
import {contentsOfItem, isSameName, type FindMedicine, type NamedItem} from './contents';
import {factsOf, type CheckedItem} from './exposure';
import type {Finding} from './findings';

export type UndispensedItem = CheckedItem & {prescriptionId: string; date: string};

type Earlier = Pick<Prescription, 'id' | 'status' | 'pharmacyId' | 'items' | 'notSupplied'> & {
  date: string;
};
type Catalogue = {findMedicine: FindMedicine; knowledge: SafetyKnowledge};

/** What a pharmacy is about to hand over. An item that it could not supply may be written again. */
export const listUndispensed = (prescriptions: readonly Earlier[]): UndispensedItem[] =>
  prescriptions
    .filter(({status, pharmacyId}) => status === 'sent' && pharmacyId)
    .flatMap(({id, date, items, notSupplied}) =>
      listToDispense(items)
        .filter(item => !notSupplied.includes(item.medicineId))
        .map(item => ({...item, prescriptionId: id, date})),
    );

const identityOf = (item: NamedItem, {findMedicine, knowledge}: Catalogue) => {
  const {route, substances} = contentsOfItem(item, findMedicine(item.medicineId), knowledge);
  const names = substances.map(({name}) => name).sort();
  return names.length > 0 ? [route, ...names].join() : item.medicineId;
};

/** The same ingredients by the same route, under any name and at any strength. */
export const isSameMedicine = (a: NamedItem, b: NamedItem, catalogue: Catalogue) =>
  isSameName(a.name, b.name) || identityOf(a, catalogue) === identityOf(b, catalogue);

/** The same again once the earlier days have run out. The pharmacy is warned on the earlier one. */
const isRefillOf = (earlier: UndispensedItem, item: CheckedItem, today: string) =>
  daysBetween(earlier.date, today) >= earlier.days && factsOf({item}) === factsOf({item: earlier});

export const checkUndispensed = (
  item: CheckedItem,
  undispensed: readonly UndispensedItem[],
  {today, ...catalogue}: Catalogue & {today: string},
) =>
  undispensed
    .filter(other => isSameMedicine(item, other, catalogue) && !isRefillOf(other, item, today))
    .map(({name, medicineId, prescriptionId}): Finding => ({
      severity: 'block',
      kind: 'duplicate',
      rule: 'stillUndispensed',
      medicineIds: [item.medicineId],
      values: {medicine: item.name, other: name, prescriptionId},
      facts: [factsOf({item}), prescriptionId, medicineId],
    }));
