import {and, eq} from 'drizzle-orm';

import {areSameItems} from '../../../../contract/rules/prescribing/sameItems';
import type {SavePrescriptionInput} from '../../../../contract/schemas/prescriptions';
import type {Call} from '../../shared/http/call';
import {prescriptions} from './tables';

/** Confirming without an ID sends the blocked draft, which would otherwise stay as "Not sent". */
export const findBlockedDraftId = async (
  {scope}: Call<'doctor'>,
  {visitId, items, confirmedWarnings}: SavePrescriptionInput,
) => {
  if (confirmedWarnings.length === 0) {
    return undefined;
  }
  const isDraftOfVisit = and(eq(prescriptions.visitId, visitId), eq(prescriptions.status, 'draft'));
  const drafts = await scope.select(prescriptions, isDraftOfVisit);
  return drafts.find(draft => draft.heldWarnings.length > 0 && areSameItems(draft.items, items))
    ?.id;
};
