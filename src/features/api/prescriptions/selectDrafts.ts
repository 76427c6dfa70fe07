import {createSelector} from '@reduxjs/toolkit';

import type {Prescription, Warning} from '../../../../contract/schemas/prescriptions';
import {defineDraft} from '../../drafts/defineDraft';
import {warningsOf} from '../../http/apiError';
import type {RootState} from '../../redux/storeTypes';
import {visitPlans} from '../visits/visitPlan';
import {prescriptionsApi} from './prescriptionsApi';
import {type Draft, finalise, saveDraft} from './prescriptionWrites';

/** Why the server would not send a draft. */
type Refused = {code: string; warnings: Warning[]};
export type OpenDraft = {draft: Draft; refused?: Refused};

/** By visit: a draft that has been edited since it was last queued. */
export const editedDrafts = defineDraft<Draft>('prescription');

/** By visit: a draft whose last medicine was removed. Its visit is not over until the next Finish. */
export const emptiedDrafts =
  defineDraft<Pick<Draft, 'visitId' | 'patientId'>>('emptiedPrescription');

export const selectOwnDrafts = prescriptionsApi.endpoints.ownDrafts.select();

const fromServer = ({
  id,
  visitId,
  patientId,
  items,
  pharmacyId,
  groupIds = [],
  heldWarnings,
}: Prescription): OpenDraft => ({
  draft: {id, visitId, patientId, items, pharmacyId, groupIds},
  refused:
    heldWarnings.length > 0 ? {code: 'warnings_unconfirmed', warnings: heldWarnings} : undefined,
});

/** The doctor's unsent drafts, latest last: the server's, under queued ones, under fresh edits. */
export const selectDrafts = createSelector(
  [
    (state: RootState) => selectOwnDrafts(state).data?.items,
    saveDraft.selectAll,
    finalise.selectAll,
    editedDrafts.selectAll,
  ],
  (stored, saves, finalised, edited) => {
    const byId = new Map<string, OpenDraft>();
    const put = (open: OpenDraft) => {
      byId.delete(open.draft.id);
      byId.set(open.draft.id, open);
    };
    stored?.map(fromServer).reverse().forEach(put);
    for (const {input, reply} of saves) {
      if (!reply || reply.status === 'draft') {
        put({draft: input.draft});
      }
    }
    for (const {input, status, error} of finalised) {
      if (status === 'refused' && error) {
        put({draft: input.draft, refused: {code: error.code, warnings: warningsOf(error)}});
      }
    }
    Object.values(edited).forEach(draft => put({draft}));
    finalised
      .filter(write => write.status !== 'refused')
      .forEach(({input}) => byId.delete(input.draft.id));
    return [...byId.values()];
  },
);

export const selectDraftOf = (state: RootState, visitId: string) =>
  selectDrafts(state)
    .filter(({draft}) => draft.visitId === visitId)
    .pop();

export const selectHasDraftItems = (state: RootState, visitId: string) =>
  Boolean(selectDraftOf(state, visitId)?.draft.items.length);

/** Whether a visit has medicines, tests or a follow-up that the doctor has not sent. */
export const selectIsDrafting = (state: RootState, visitId: string) =>
  selectHasDraftItems(state, visitId) || Boolean(visitPlans.select(state, visitId));

export const selectHasDraft = (state: RootState, visitId: string) =>
  selectIsDrafting(state, visitId) || Boolean(emptiedDrafts.select(state, visitId));
