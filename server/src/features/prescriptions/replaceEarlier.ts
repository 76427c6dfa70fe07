import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';

import {listToDispense} from '../../../../contract/rules/prescribing/givenHere';
import {warningsAbout} from '../../../../contract/rules/prescribing/supply';
import type {PrescriptionItem} from '../../../../contract/schemas/prescriptions';
import type {Call} from '../../shared/http/call';
import {Refusal} from '../../shared/refusals/Refusal';
import {announcePrescription, patientAndPharmacy} from './announcePrescription';
import {markCancelled} from './cancelPrescription';
import {type FoundPrescription, lockPrescription} from './findPrescription';
import {hasNextDose, nextDosesReissued} from './hooks';
import {prescriptions} from './tables';

/** Those of the named prescriptions that still wait. The doctor must hear of one already dispensed. */
export const lockReplaced = async (call: Call, patientId: string, ids: string[] = []) => {
  const rows = [];
  for (const id of new Set(ids)) {
    rows.push(await lockPrescription(call, id, eq(prescriptions.patientId, patientId)));
  }
  if (rows.some(row => row.status === 'dispensed')) {
    throw new Refusal(409, 'replaced_was_dispensed', {field: 'replaces'});
  }
  return rows.filter(row => row.status === 'sent');
};

/**
 * Cancels an earlier prescription and issues its other items again, with the date and prescriber
 * that they were signed with, so that no course restarts and no doctor signs for another's choice.
 */
export const replaceEarlier = async (
  call: Call<'doctor'>,
  earlier: FoundPrescription,
  isReplaced: (item: PrescriptionItem) => boolean,
) => {
  const items = earlier.items.filter(item => !isReplaced(item));
  if (items.length === earlier.items.length) {
    return;
  }
  call.audit('prescription.cancelled', await markCancelled(call, earlier));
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
