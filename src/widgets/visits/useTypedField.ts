import {useCallback} from 'react';

import type {Visit} from '../../../contract/schemas/visits';
import {
  queueTypedText,
  selectIsTextWaiting,
  selectVisitAsTyped,
  typedText,
} from '../../features/api/visits/typedText';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {useAppDispatch, useAppSelector} from '../../features/redux/hooks';
import {useAutosave} from './useAutosave';

export type VisitFieldProps = {visit: Visit; subject: VisitSubject};

/** A field of an open visit, saved as it is typed: on the device at once, and to the server after a pause. */
export const useTypedField = <Field extends 'notes' | 'diagnosis' | 'printsDiagnosis' | 'advice'>(
  {visit, subject}: VisitFieldProps,
  field: Field,
) => {
  const dispatch = useAppDispatch();
  // One edit waits at a time, so that an hour offline does not queue a copy for every pause.
  const unsaved = useAppSelector(state => {
    const typed = typedText.select(state, visit.id);
    return typed?.[field] !== undefined && !selectIsTextWaiting(state, visit.id) && typed;
  });
  useAutosave(
    useCallback(() => dispatch(queueTypedText(subject)), [dispatch, subject]),
    unsaved,
  );
  return useAppSelector(state => selectVisitAsTyped(state, visit)[field]);
};
