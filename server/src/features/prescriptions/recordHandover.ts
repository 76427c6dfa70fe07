import {listOwed, warningsAbout} from '../../../../contract/rules/prescribing/supply';
import type {HandoverInput, UncheckedHandover} from '../../../../contract/schemas/prescriptions';
import type {Call} from '../../shared/http/call';
import {wasApplied} from '../../shared/idempotency/wasApplied';
import {doctorAudiences} from '../accounts/members/doctorAudiences';
import {pharmacyAudiences} from './announcePrescription';
import {requireItems, storeSupply} from './changeSupply';
import {lockPrescription} from './findPrescription';
import {presentPrescription} from './presentPrescription';
import type {PrescriptionRow} from './tables';

const findConflict = (row: PrescriptionRow, medicineIds: string[]) => {
  if (row.status === 'cancelled') {
    return 'cancelled';
  }
  if (!medicineIds.every(id => listOwed(row).includes(id))) {
    return 'dispensed';
  }
  return warningsAbout(row.lateWarnings, medicineIds).length > 0 ? 'warning' : undefined;
};

/** The patient already has the medicines, so what would have refused this raises an alert instead. */
export const recordHandover = async (
  call: Call<'centre'>,
  id: string,
  {medicineIds, unansweredKey}: HandoverInput,
) => {
  const before = await lockPrescription(call, id);
  requireItems(before, medicineIds);
  if (unansweredKey && (await wasApplied(call, unansweredKey))) {
    return presentPrescription(call, before);
  }
  const conflict = findConflict(before, medicineIds);
  const added: UncheckedHandover[] = conflict ? [{medicineIds, conflict, at: call.doneAt}] : [];
  const missing = conflict === 'cancelled' ? before.notSupplied : listOwed(before);
  const row = await storeSupply(call, before, {
    status: conflict === 'cancelled' ? 'cancelled' : 'dispensed',
    notSupplied: [...new Set(missing)].filter(medicineId => !medicineIds.includes(medicineId)),
    uncheckedHandovers: [...before.uncheckedHandovers, ...added],
  });
  if (conflict) {
    const doctors = await doctorAudiences(call, row);
    call.notify('handedOverUnchecked', row, [...doctors, ...pharmacyAudiences(row)]);
  }
  return presentPrescription(call, row, conflict ? 'handedOverUnchecked' : 'dispensed');
};
