import {
  listHandedOver,
  markSupply,
  warningsAbout,
} from '../../../../contract/rules/prescribing/supply';
import type {ChangePrescriptionInput} from '../../../../contract/schemas/prescriptions';
import type {Call} from '../../shared/http/call';
import {accessDenied, Refusal} from '../../shared/refusals/Refusal';
import {doctorAudiences} from '../accounts/members/doctorAudiences';
import {announcePrescription} from './announcePrescription';
import {type FoundPrescription, lockPrescription} from './findPrescription';
import {presentPrescription} from './presentPrescription';
import {prescriptionRecord} from './record';
import {presentCurrent, refuseInState} from './refuseInState';
import type {PrescriptionRow} from './tables';
import {toPharmacyWarning} from './visibleLateWarnings';

const hasMore = (ids: string[], than: string[]) => ids.some(id => !than.includes(id));

export const requireItems = ({items}: PrescriptionRow, medicineIds: string[]) => {
  if (medicineIds.some(id => !items.some(item => item.medicineId === id))) {
    throw accessDenied();
  }
};

/** Stores what the pharmacy did, and tells the doctor of a shortage or its end. */
export const storeSupply = async (
  call: Call,
  before: FoundPrescription,
  changes: Pick<PrescriptionRow, 'status' | 'notSupplied'> & Partial<PrescriptionRow>,
) => {
  const closedAt = changes.status === before.status ? before.closedAt : call.doneAt;
  await call.scope.update(prescriptionRecord, before.id, {...changes, closedAt});
  const row = {...before, ...changes, closedAt};
  announcePrescription(call, row);
  if (hasMore(row.notSupplied, before.notSupplied)) {
    call.notify('itemsNotSupplied', row, await doctorAudiences(call, row));
  } else if (hasMore(before.notSupplied, row.notSupplied)) {
    call.notify('itemsSupplied', row, await doctorAudiences(call, row));
  }
  return row;
};

export const changeSupply = async (call: Call, id: string, change: ChangePrescriptionInput) => {
  const {status, notSupplied = [], supplied = [], acknowledgedWarnings = []} = change;
  const before = await lockPrescription(call, id);
  const isLateSupply =
    before.status === 'dispensed' &&
    !status &&
    supplied.length > 0 &&
    !hasMore([...supplied, ...notSupplied], before.notSupplied);
  // A second "dispensed" or "supplied" is refused too: it warns a second counter off handing over again.
  if (before.status !== 'sent' && !isLateSupply) {
    return refuseInState(call, before);
  }
  requireItems(before, [...supplied, ...notSupplied]);

  const warnings = warningsAbout(before.lateWarnings, listHandedOver(before, change));
  const shown = warnings.map(warning => toPharmacyWarning(before, warning));
  if (!shown.every(({key}) => acknowledgedWarnings.includes(key))) {
    const current = presentCurrent(call, before);
    return new Refusal(409, 'warnings_unacknowledged', {warnings: shown, current});
  }
  warnings.forEach(({message}) => call.audit('prescription.warningAcknowledged', before, message));
  const row = await storeSupply(call, before, {
    status: status ?? before.status,
    notSupplied: markSupply(before.notSupplied, change),
    lateWarnings: before.lateWarnings.map(warning =>
      warnings.includes(warning) ? {...warning, isAcknowledged: true} : warning,
    ),
  });
  return presentPrescription(call, row, status ?? 'supplyChanged');
};
