import type {RecallFilters} from '../../../../contract/schemas/recall';
import {pickShownPages, usePagedSource} from '../../cache/useSource';
import {usePendingRows} from '../../outbox/usePending';
import {useReportViews} from '../audit/useReportViews';
import {recallApi} from './recallApi';

export const useRecall = (filters: RecallFilters) => {
  const read = recallApi.useRecallInfiniteQuery(filters, {selectFromResult: pickShownPages});
  const source = usePagedSource(read);
  const rows = usePendingRows(recallApi.pending, source.items);
  useReportViews('recall', 'recall', source.items);
  const {total = 0, date} = read.currentData?.pages[0] ?? {};
  return {...source, items: source.items && rows, total, date};
};
