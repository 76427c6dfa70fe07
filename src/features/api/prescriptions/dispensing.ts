import {usePendingRows} from '../../outbox/usePending';
import {useReportViews} from '../audit/useReportViews';
import {prescriptionsApi} from './prescriptionsApi';
import {pickShownPages, usePagedSource} from '../../cache/useSource';

export const useCounterPrescriptions = (filter: {status: string; q?: string}) => {
  const source = usePagedSource(
    prescriptionsApi.usePharmacyInboxInfiniteQuery(filter, {selectFromResult: pickShownPages}),
  );
  const rows = usePendingRows(prescriptionsApi.pending, source.items);
  useReportViews('prescription', filter.status, source.items);
  return {...source, items: source.items && rows};
};
