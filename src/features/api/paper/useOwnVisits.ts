import {pickShownPages, usePagedSource} from '../../cache/useSource';
import {useReportViews} from '../audit/useReportViews';
import {paperApi} from './paperApi';

export const useOwnVisits = (patientId: string) => {
  const source = usePagedSource(
    paperApi.useOwnVisitsInfiniteQuery(undefined, {
      selectFromResult: pickShownPages,
      // A patient gets no event when a visit without a prescription ends.
      refetchOnMountOrArgChange: true,
    }),
  );
  useReportViews('visit', patientId, source.items);
  return source;
};
