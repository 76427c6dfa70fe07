import type {ChangePrescriptionInput, Prescription} from '../../schemas/prescriptions';
import {listToDispense} from './givenHere';

type SupplyState = Pick<Prescription, 'status' | 'notSupplied'> & {
  items: readonly {medicineId: string; isGivenHere?: boolean}[];
};

/** The medicines not supplied after a change. Marks are added and removed, so a stale screen erases none. */
export const markSupply = (
  before: readonly string[],
  {notSupplied = [], supplied = []}: ChangePrescriptionInput,
) => [...new Set([...before.filter(id => !supplied.includes(id)), ...notSupplied])];

/** The medicines that may still be handed over. */
export const listOwed = ({status, items, notSupplied}: SupplyState) => {
  if (status === 'sent') {
    return listToDispense(items).map(item => item.medicineId);
  }
  return status === 'dispensed' ? notSupplied : [];
};

/** The medicines that a change puts in the patient's hands. */
export const listHandedOver = (before: SupplyState, change: ChangePrescriptionInput) => {
  const missing = markSupply(before.notSupplied, change);
  return (change.status ?? before.status) === 'dispensed'
    ? listOwed(before).filter(id => !missing.includes(id))
    : [];
};

export const warningsAbout = <Warning extends {medicineIds: string[]}>(
  warnings: readonly Warning[],
  medicineIds: readonly string[],
) => warnings.filter(warning => warning.medicineIds.some(id => medicineIds.includes(id)));
