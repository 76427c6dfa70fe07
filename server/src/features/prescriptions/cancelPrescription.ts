import {listToDispense} from '../../../../contract/rules/prescribing/givenHere';
import type {ChangePrescriptionInput} from '../../../../contract/schemas/prescriptions';
import {toMember, toPatient} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/call';
import {rebuildMedicineList} from '../chart/medicineLists';
import {lockFacts} from '../patients/lockFacts';
import {announcePrescription, patientAndPharmacy} from './announcePrescription';
import {findPrescription, type FoundPrescription, lockPrescription} from './findPrescription';
import {hasNextDose, nextDosesCancelled, prescriptionChanged} from './hooks';
import {presentPrescription} from './presentPrescription';
import {recheckPrescriptions} from './recheckPrescriptions';
import {refuseInState} from './refuseInState';
import {reissueItems} from './reissueItems';
import {prescriptions} from './tables';

export const markCancelled = async (call: Call, row: FoundPrescription) => {
  const change = {status: 'cancelled', closedAt: call.doneAt} as const;
  await call.scope.update(prescriptions, row.id, change);
  announcePrescription(call, row);
  call.emit('record.withdrawn', row.patientId, toPatient(row.patientId));
  const prescriber = row.doctorId === call.actor.memberId ? [] : [toMember(row.doctorId)];
  call.notify('prescriptionCancelled', row, [...patientAndPharmacy(row), ...prescriber]);
  return {...row, ...change};
};

export const cancelPrescription = async (
  call: Call<'doctor'>,
  id: string,
  {keepsGivenHere}: ChangePrescriptionInput,
) => {
  await lockFacts(call.scope, (await findPrescription(call, id)).patientId);
  const before = await lockPrescription(call, id);
  if (before.status === 'cancelled') {
    return presentPrescription(call, before);
  }
  if (before.status !== 'sent') {
    return refuseInState(call, before);
  }
  const row = await markCancelled(call, before);
  const withdrawn = keepsGivenHere ? {...row, items: listToDispense(row.items)} : row;
  await reissueItems(
    call,
    before,
    row.items.filter(item => !withdrawn.items.includes(item)),
  );
  if (hasNextDose(withdrawn)) {
    await nextDosesCancelled.run(call, withdrawn);
  }
  const patient = {id: row.patientId, clinicId: row.clinicId};
  await rebuildMedicineList(call, patient);
  // Clears the warnings that it raised on other prescriptions.
  await recheckPrescriptions(call, patient);
  await prescriptionChanged.run(call, withdrawn);
  return presentPrescription(call, row, 'cancelled');
};
