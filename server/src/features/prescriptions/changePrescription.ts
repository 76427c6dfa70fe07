import {eq} from 'drizzle-orm';

import type {ChangePrescriptionInput} from '../../../../contract/schemas/prescriptions';
import {lockPatientOf} from '../../shared/access/accessScope';
import {toMember} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/call';
import {accessDenied, foundOrDenied} from '../../shared/refusals/Refusal';
import {announcePrescription, patientAndPharmacy} from './announcePrescription';
import {selectPrescriptions} from './findPrescription';
import {presentPrescription} from './presentPrescription';
import {prescriptionRecord} from './record';
import {refuseInState} from './refuseInState';
import {prescriptions} from './tables';

/** A doctor cancels; the pharmacy dispenses or marks items. The row lock lets only one close it. */
export const changePrescription = async (
  call: Call<'doctor' | 'centre'>,
  id: string,
  {status, notSupplied}: ChangePrescriptionInput,
) => {
  const {scope, actor, at} = call;
  const isAllowed =
    actor.role === 'doctor' ? status === 'cancelled' && !notSupplied : status !== 'cancelled';
  if (!isAllowed) {
    throw accessDenied();
  }
  const query = selectPrescriptions(scope, eq(prescriptions.id, id), lockPatientOf(prescriptions));
  const before = foundOrDenied(await query.for('update'));
  if (before.status === 'cancelled' && status === 'cancelled') {
    return presentPrescription(call, before);
  }
  // A second "dispensed" is refused too: it warns the second counter off handing over again.
  if (before.status !== 'sent') {
    return refuseInState(call, before);
  }
  if (notSupplied?.some(medicineId => !before.items.some(item => item.medicineId === medicineId))) {
    throw accessDenied();
  }

  const change = {
    status: status ?? before.status,
    closedAt: status ? at : null,
    notSupplied: [...new Set(notSupplied ?? before.notSupplied)],
  };
  await scope.update(prescriptionRecord, id, change);
  const row = {...before, ...change};
  announcePrescription(call, row);
  if (status === 'cancelled') {
    const prescriber = row.doctorId === actor.memberId ? [] : [toMember(row.doctorId)];
    call.notify('prescriptionCancelled', row, [...patientAndPharmacy(row), ...prescriber]);
  }
  if (row.notSupplied.some(medicineId => !before.notSupplied.includes(medicineId))) {
    call.notify('itemsNotSupplied', row, [toMember(row.doctorId)]);
  }
  return presentPrescription(call, row, status ?? 'supplyChanged');
};
