import {randomUUID} from 'node:crypto';

import {listToDispense} from '../../../../contract/rules/prescribing/givenHere';
import {warningsAbout} from '../../../../contract/rules/prescribing/supply';
import type {Call} from '../../shared/http/call';
import {announcePrescription, patientAndPharmacy} from './announcePrescription';
import type {FoundPrescription} from './findPrescription';
import {hasNextDose, nextDosesReissued} from './hooks';
import {prescriptions} from './tables';

/**
 * Issues some of a cancelled prescription's items again, with the date and prescriber that they
 * were signed with, so that no course restarts and no doctor signs for another's choice.
 */
export const reissueItems = async (
  call: Call<'doctor'>,
  earlier: FoundPrescription,
  items: FoundPrescription['items'],
) => {
  if (items.length === 0) {
    return;
  }
  const keptIds = items.map(item => item.medicineId);
  const rest = {
    ...earlier,
    id: randomUUID(),
    items,
    groupIds: [],
    confirmedWarnings: warningsAbout(earlier.confirmedWarnings, keptIds),
    lateWarnings: warningsAbout(earlier.lateWarnings, keptIds),
    notSupplied: earlier.notSupplied.filter(id => keptIds.includes(id)),
    createdAt: call.at,
    ...(listToDispense(items).length === 0 && {
      pharmacyId: null,
      signed: earlier.signed && {...earlier.signed, pharmacyName: null},
    }),
  };
  await call.scope.insert(prescriptions, rest);
  if (hasNextDose(rest)) {
    await nextDosesReissued.run(call, {fromId: earlier.id, toId: rest.id});
  }
  call.audit('prescription.reissued', rest);
  announcePrescription(call, rest);
  call.notify('prescriptionSent', rest, patientAndPharmacy(rest));
};
