import {v4 as newId} from 'uuid';

import {listToDispense} from '../../../../contract/rules/prescribing/givenHere';
import type {Prescription} from '../../../../contract/schemas/prescriptions';
import {clinicToday} from '../../clock/serverTime';
import {draftsChanged} from '../../drafts/draftsSlice';
import {discardWrite, enqueue} from '../../outbox/outboxActions';
import type {Receipt} from '../../outbox/write';
import type {AppThunk} from '../../redux/storeTypes';
import type {VisitSubject} from '../visits/visitWrites';
import {
  deleteDraft,
  type Draft,
  finalise,
  saveDraft,
  type WarningAnswers,
} from './prescriptionWrites';
import {editedDrafts, emptiedDrafts, selectDraftOf} from './selectDrafts';

const TAKEN_ID_CODES = ['prescription_sent', 'prescription_dispensed', 'prescription_cancelled'];

/** The visit's current draft, or a new, empty one. */
export const readDraft =
  ({visitId, patientId}: Pick<VisitSubject, 'visitId' | 'patientId'>): AppThunk<Draft> =>
  (_dispatch, getState) =>
    selectDraftOf(getState(), visitId)?.draft ?? {
      id: newId(),
      visitId,
      patientId,
      items: [],
      groupIds: [],
    };

/** Changes the store at once, with no request. `queueDraft` passes it on later. */
export const putDraft =
  (draft: Draft): AppThunk =>
  dispatch => {
    const {visitId, patientId, items} = draft;
    const mark =
      items.length > 0
        ? emptiedDrafts.remove(visitId)
        : emptiedDrafts.put(visitId, {visitId, patientId});
    // One action, since each runs every selector.
    dispatch(draftsChanged([mark.payload, editedDrafts.put(visitId, draft).payload]));
  };

/** A refused Finalise is replaced by the doctor's next version of that draft. */
const supersedeRefusal =
  <Result>(draft: Draft, queue: (next: Draft) => Promise<Result>): AppThunk<Promise<Result>> =>
  async (dispatch, getState) => {
    const refused = finalise
      .selectAll(getState())
      .find(({input, status}) => input.draft.id === draft.id && status === 'refused');
    // If another device sent other medicines under this ID, these become a prescription of their own.
    const isIdTaken = TAKEN_ID_CODES.includes(refused?.error?.code ?? '');
    const result = await queue(isIdTaken ? {...draft, id: newId()} : draft);
    if (refused) {
      await dispatch(discardWrite(refused.key));
    }
    return result;
  };

export const queueDraft =
  ({visitId, patientName}: VisitSubject): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const edited = editedDrafts.select(getState(), visitId);
    if (edited) {
      await dispatch(
        supersedeRefusal(edited, draft => dispatch(enqueue(saveDraft({draft, patientName})))),
      );
      dispatch(editedDrafts.update(visitId, latest => (latest === edited ? undefined : latest)));
    }
  };

export const finaliseDraft =
  (
    checked: Draft,
    answers: WarningAnswers,
    patientName: string,
  ): AppThunk<Promise<Receipt<Prescription>>> =>
  async (dispatch, getState) => {
    const date = clinicToday(getState());
    const pharmacyId = listToDispense(checked.items).length > 0 ? checked.pharmacyId : null;
    const receipt = await dispatch(
      supersedeRefusal({...checked, pharmacyId}, draft =>
        dispatch(enqueue(finalise({draft, ...answers, patientName, date}))),
      ),
    );
    dispatch(editedDrafts.remove(checked.visitId));
    return receipt;
  };

/** Emptying it first replaces any queued or refused version, and gives the server a row to delete. */
export const discardDraft =
  (subject: VisitSubject): AppThunk<Promise<void>> =>
  async dispatch => {
    const draft = {...dispatch(readDraft(subject)), items: [], groupIds: [], pharmacyId: undefined};
    dispatch(putDraft(draft));
    await dispatch(queueDraft(subject));
    await dispatch(enqueue(deleteDraft(draft)));
  };
