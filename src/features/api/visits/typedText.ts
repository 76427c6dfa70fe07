import type {Visit} from '../../../../contract/schemas/visits';
import {defineDraft} from '../../drafts/defineDraft';
import {enqueue} from '../../outbox/outboxActions';
import type {NewWrite} from '../../outbox/write';
import type {AppThunk, RootState} from '../../redux/storeTypes';
import {withText} from './visitText';
import {saveVisitText, type VisitSubject, type VisitText} from './visitWrites';

/** By visit: notes, a diagnosis and advice that have been typed and not yet queued. */
export const typedText = defineDraft<VisitText>('visitText');

export const typeNotes = (visit: Visit, notes: string) =>
  typedText.update(visit.id, typed => ({notesBefore: visit.notes, ...typed, notes}));

export const typeDiagnosis = (visit: Visit, diagnosis: string) =>
  typedText.update(visit.id, typed => ({
    ...typed,
    diagnosis,
    printsDiagnosis: withText(visit, typed).printsDiagnosis,
  }));

export const typeText = (visit: Visit, text: Pick<VisitText, 'advice' | 'printsDiagnosis'>) =>
  typedText.update(visit.id, typed => ({...typed, ...text}));

/** The visit with what has been typed and not yet queued. */
export const selectVisitAsTyped = <Shown extends Visit>(state: RootState, visit: Shown) =>
  withText(visit, typedText.select(state, visit.id));

export const selectDiagnosis = (state: RootState, visit: Pick<Visit, 'id' | 'diagnosis'>) =>
  typedText.select(state, visit.id)?.diagnosis ?? visit.diagnosis;

export const selectIsTextWaiting = (state: RootState, visitId: string) =>
  saveVisitText
    .selectAll(state)
    .some(({input, status}) => input.visitId === visitId && status !== 'sent');

const queueText =
  (subject: VisitSubject, text: VisitText, later: NewWrite[]): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(enqueue(saveVisitText({...subject, text}), ...later));
    // Whatever was typed meanwhile carries on from the text that has just been queued.
    const rebase = (typed: VisitText) => ({
      ...typed,
      ...(text.notes !== undefined && {notesBefore: text.notes}),
    });
    dispatch(
      typedText.update(subject.visitId, typed =>
        typed && typed !== text ? rebase(typed) : undefined,
      ),
    );
  };

/** Several fields save the same text, and it must be queued once. */
const queueing = new WeakMap<VisitText, Promise<void>>();

/** A write that must follow the text is saved in the same step. */
export const queueTypedText =
  (subject: VisitSubject, next?: NewWrite): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const text = typedText.select(getState(), subject.visitId);
    if (text && !queueing.has(text)) {
      const queued = dispatch(queueText(subject, text, next ? [next] : [])).finally(() =>
        queueing.delete(text),
      );
      queueing.set(text, queued);
      return queued;
    }
    await (text && queueing.get(text));
    await (next && dispatch(enqueue(next)));
  };
