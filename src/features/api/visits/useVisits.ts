import {useMemo} from 'react';

import type {ListedVisit} from '../../../../contract/schemas/visits';
import {useAppSelector} from '../../redux/hooks';
import {pickShown, pickShownPages, usePagedSource} from '../../cache/useSource';
import {useIsUnregistered} from '../patients/useIsUnregistered';
import {useOpenVisitsQuery, usePatientVisitsInfiniteQuery} from './visitsApi';
import {finishVisit, saveVisitText, startVisit} from './visitWrites';

/** Draws queued writes over a list of visits. Without a patient, every queued visit is added. */
const useWithQueued = (known: readonly ListedVisit[] | undefined, patientId?: string) => {
  const starts = useAppSelector(startVisit.selectAll);
  const edits = useAppSelector(saveVisitText.selectAll);
  const finishes = useAppSelector(finishVisit.selectPending);

  return useMemo(() => {
    const started = starts
      .map(write => write.input)
      .filter(visit => (patientId ?? visit.patientId) === visit.patientId)
      .filter(visit => !known?.some(({id}) => id === visit.id))
      .reverse();
    return [...started, ...(known ?? [])].map(stored => {
      let visit = stored;
      for (const {input, reply} of edits.filter(edit => edit.input.visitId === stored.id)) {
        const {notes = visit.notes, diagnosis = visit.diagnosis} = reply ?? input.text;
        visit = {...visit, notes, diagnosis};
      }
      const isFinished = finishes.some(({input}) => input.visitId === visit.id);
      return isFinished ? {...visit, status: 'done' as const} : visit;
    });
  }, [known, patientId, starts, edits, finishes]);
};

export const usePatientVisits = (patientId: string) => {
  const skip = useIsUnregistered(patientId);
  const source = usePagedSource<ListedVisit>(
    usePatientVisitsInfiniteQuery(patientId, {selectFromResult: pickShownPages, skip}),
  );
  const known = useWithQueued(source.items, patientId);
  return useMemo(
    () => ({...source, items: skip || source.items ? known : undefined, known}),
    [skip, source, known],
  );
};

/** The signed-in doctor's visits that are not finished. */
export const useOpenVisits = () => {
  const visits = useWithQueued(
    useOpenVisitsQuery(undefined, {selectFromResult: pickShown}).currentData?.items,
  );
  return useMemo(() => visits.filter(visit => visit.status === 'open'), [visits]);
};

/** A visit is found only under its own patient. */
export const useVisit = (visitId: string, patientId: string) => {
  const {known, ...source} = usePatientVisits(patientId);
  const open = useOpenVisits().filter(visit => visit.patientId === patientId);
  return {...source, data: [...known, ...open].find(visit => visit.id === visitId)};
};
