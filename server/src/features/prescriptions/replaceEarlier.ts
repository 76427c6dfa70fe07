import {eq} from 'drizzle-orm';

import type {PrescriptionItem} from '../../../../contract/schemas/prescriptions';
import type {Call} from '../../shared/http/call';
import {Refusal} from '../../shared/refusals/Refusal';
import {markCancelled} from './cancelPrescription';
import {type FoundPrescription, lockPrescription} from './findPrescription';
import {reissueItems} from './reissueItems';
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

/** Cancels an earlier prescription, and issues its other items again. */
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
  await reissueItems(call, earlier, items);
};
