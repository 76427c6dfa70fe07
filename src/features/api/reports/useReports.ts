import type {Report} from '../../../../contract/schemas/reports';
import {useAppSelector} from '../../redux/hooks';
import {useReportViews} from '../audit/useReportViews';
import {useListedRecord} from '../../cache/useListedRecord';
import {pickShownPages, usePagedSource, useRecordSource} from '../../cache/useSource';
import {type ReportFilter, reportsApi, useReportQuery, useReportsInfiniteQuery} from './reportsApi';
import {withdrawReport} from './reportWrites';

export const isNewReport = (report: Report) => !report.seenByDoctor && !report.withdrawnAt;

export const useReports = (filter: ReportFilter) => {
  const source = usePagedSource<Report>(
    useReportsInfiniteQuery(filter, {selectFromResult: pickShownPages}),
  );
  useReportViews('report', JSON.stringify(filter), source.items);
  return source;
};

export const useUnseenReportCount = (patientId: string) =>
  usePagedSource<Report>(
    useReportsInfiniteQuery({patientId}, {selectFromResult: pickShownPages}),
  ).items?.filter(isNewReport).length;

export const useReport = (id: string) => {
  const source = useListedRecord(
    useRecordSource<Report>(useReportQuery(id)),
    id,
    reportsApi.endpoints.reports,
  );
  useReportViews('report', id, source.data && [source.data]);
  return source;
};

export const useIsWithdrawalUnsent = (id: string) =>
  useAppSelector(withdrawReport.selectPending).some(
    ({input, reply}) => input.report.id === id && !reply,
  );
