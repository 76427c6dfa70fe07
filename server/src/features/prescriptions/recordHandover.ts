import {listOwed, warningsAbout} from '../../../../contract/rules/prescribing/supply';
import type {HandoverInput} from '../../../../contract/schemas/prescriptions';
import {clinicScope} from '../../shared/access/accessScope';
import type {Call} from '../../shared/http/call';
import {wasApplied} from '../../shared/idempotency/wasApplied';
import {doctorAudiences} from '../accounts/members/doctorAudiences';
import {rebuildMedicineList} from '../chart/medicineLists';
import {lockFacts} from '../patients/lockFacts';
import {pharmacyAudiences} from './announcePrescription';
import {requireItems, storeSupply} from './changeSupply';
import {findPrescription, lockPrescription} from './findPrescription';
import {presentPrescription} from './presentPrescription';
import {recheckPrescriptions} from './recheckPrescriptions';
import type {PrescriptionRow, StoredHandover} from './tables';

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
  const {patientId, clinicId} = await findPrescription(call, id);
  const patient = {id: patientId, clinicId};
  await lockFacts(clinicScope(call, clinicId), patientId);
  const before = await lockPrescription(call, id);
  requireItems(before, medicineIds);
  if (unansweredKey && (await wasApplied(call, unansweredKey))) {
    return presentPrescription(call, before);
  }
  const conflict = findConflict(before, medicineIds);
  const warningKeys = warningsAbout(before.lateWarnings, medicineIds).map(({key}) => key);
  const added: StoredHandover[] = conflict
    ? [{medicineIds, conflict, warningKeys, at: call.doneAt}]
    : [];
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
  if (conflict === 'cancelled') {
    await rebuildMedicineList(call, patient);
    await recheckPrescriptions(call, patient);
  }
  return presentPrescription(call, row, conflict ? 'handedOverUnchecked' : 'dispensed');
};
