import type {Prescription} from '../../schemas/prescriptions';
import type {SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {contentsOfItem, isSameName, type FindMedicine, type NamedItem} from './contents';
import {factsOf, type CheckedItem} from './exposure';
import type {Finding} from './findings';

export type UndispensedItem = NamedItem & {prescriptionId: string};

type Earlier = Pick<Prescription, 'id' | 'status' | 'pharmacyId' | 'items' | 'notSupplied'>;
type Catalogue = {findMedicine: FindMedicine; knowledge: SafetyKnowledge};

/** What a pharmacy is about to hand over. An item that it could not supply may be written again. */
export const listUndispensed = (prescriptions: readonly Earlier[]): UndispensedItem[] =>
  prescriptions
    .filter(({status, pharmacyId}) => status === 'sent' && pharmacyId)
    .flatMap(({id, items, notSupplied}) =>
      items
        .filter(item => !notSupplied.includes(item.medicineId))
        .map(item => ({...item, prescriptionId: id})),
    );

const identityOf = (item: NamedItem, {findMedicine, knowledge}: Catalogue) => {
  const {route, substances} = contentsOfItem(item, findMedicine(item.medicineId), knowledge);
  const names = substances.map(({name}) => name).sort();
  return names.length > 0 ? [route, ...names].join() : item.medicineId;
};

/** The same ingredients by the same route, under any name and at any strength. */
export const isSameMedicine = (a: NamedItem, b: NamedItem, catalogue: Catalogue) =>
  isSameName(a.name, b.name) || identityOf(a, catalogue) === identityOf(b, catalogue);

export const checkUndispensed = (
  item: CheckedItem,
  undispensed: readonly UndispensedItem[],
  catalogue: Catalogue,
) =>
  undispensed
    .filter(other => isSameMedicine(item, other, catalogue))
    .map(({name, medicineId, prescriptionId}): Finding => ({
      severity: 'block',
      kind: 'duplicate',
      rule: 'stillUndispensed',
      medicineIds: [item.medicineId],
      values: {medicine: item.name, other: name, prescriptionId},
      facts: [factsOf({item}), prescriptionId, medicineId],
    }));
