import {useMemo} from 'react';

import {useListedRecord} from '../../cache/useListedRecord';
import {pickShownPages, usePagedSource} from '../../cache/useSource';
import {usePendingRows} from '../../outbox/usePending';
import {useAppSelector} from '../../redux/hooks';
import {useReportViews} from '../audit/useReportViews';
import {useIsUnregistered} from '../patients/useIsUnregistered';
import {lettersApi, selectHasLetters} from './lettersApi';
import {signLetter} from './letterWrites';

export const useHasLetters = (patientId: string) =>
  useAppSelector(
    state =>
      selectHasLetters(state, patientId) ||
      signLetter.selectAll(state).some(({input}) => input.patientId === patientId),
  );

/** Newest first, with those still queued. */
export const useLetters = (patientId: string) => {
  const skip = useIsUnregistered(patientId);
  const {items, loadMore} = usePagedSource(
    lettersApi.useLettersInfiniteQuery({patientId}, {selectFromResult: pickShownPages, skip}),
  );
  useReportViews('letter', patientId, items);
  return {letters: usePendingRows(lettersApi.pending, items, patientId), loadMore};
};

export const useLetter = (id: string) => {
  const {letter, letters} = lettersApi.endpoints;
  // The server would refuse the ID of a letter that it does not have yet.
  const skip = useAppSelector(state =>
    signLetter.selectAll(state).some(({input, status}) => input.id === id && status !== 'sent'),
  );
  const source = useListedRecord(letter.useQuery({id}, {skip}), id, letters);
  const stored = useMemo(() => source.data && [source.data], [source.data]);
  useReportViews('letter', id, stored);
  return {...source, data: usePendingRows(lettersApi.pending, stored).find(row => row.id === id)};
};
