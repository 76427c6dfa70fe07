import {and, eq} from 'drizzle-orm';

import {areSameItems} from '../../../../contract/rules/prescribing/sameItems';
import type {SavePrescriptionInput} from '../../../../contract/schemas/prescriptions';
import {reach} from '../../shared/access/reach';
import type {Call} from '../../shared/http/route';
import {prescriptions} from './tables';

/** Confirming without an ID sends the draft that was held, which would otherwise stay as "Not sent". */
export const findHeldDraftId = async (
  {db, actor}: Call<'doctor'>,
  {visitId, items, confirmedWarnings}: SavePrescriptionInput,
) => {
  if (confirmedWarnings.length === 0) {
    return undefined;
  }
  const drafts = await db
    .select()
    .from(prescriptions)
    .where(
      and(
        eq(prescriptions.visitId, visitId),
        eq(prescriptions.status, 'draft'),
        reach(actor, prescriptions),
      ),
    );
  return drafts.find(draft => draft.heldWarnings.length > 0 && areSameItems(draft.items, items))
    ?.id;
};
