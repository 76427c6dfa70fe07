import type {Report} from '../../../../contract/schemas/reports';
import {useListedRecord} from '../../cache/useListedRecord';
import {pickShownPages, usePagedSource} from '../../cache/useSource';
import {usePendingRecord} from '../../outbox/usePending';
import {useReportViews} from '../audit/useReportViews';
import {reportsApi, useReportQuery, useReportsInfiniteQuery} from './reportsApi';

export const isNewReport = (report: Report) => !report.seenByDoctor && !report.withdrawnAt;

export const useReports = (filter: {patientId?: string; orderId?: string}) => {
  const source = usePagedSource(
    useReportsInfiniteQuery(filter, {selectFromResult: pickShownPages}),
  );
  useReportViews('report', filter.patientId ?? filter.orderId ?? 'reports', source.items);
  return source;
};

export const useUnseenReports = () => {
  const source = usePagedSource(
    reportsApi.useUnseenReportsInfiniteQuery(undefined, {selectFromResult: pickShownPages}),
  );
  useReportViews('report', 'inbox', source.items);
  return source;
};

export const useNewReports = (patientId: string) =>
  usePagedSource(
    useReportsInfiniteQuery({patientId}, {selectFromResult: pickShownPages}),
  ).items?.filter(isNewReport);

export const useReport = (id: string) => {
  const {reports, unseenReports} = reportsApi.endpoints;
  const source = useListedRecord(useReportQuery({id}), id, reports, unseenReports);
  useReportViews('report', id, source.data && [source.data]);
  return source;
};

export const useIsWithdrawalUnsent = (report: Report) =>
  usePendingRecord(reportsApi.pending, report)?.isUnsent;
