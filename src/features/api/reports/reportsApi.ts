import type {Page} from '../../../../contract/schemas/common';
import type {Report} from '../../../../contract/schemas/reports';
import {api, BY_CURSOR} from '../../cache/api';
import type {FileReply} from '../../http/request';
import {readTags} from '../../cache/tags';

export type ReportFilter = {patientId?: string; orderId?: string; isUnseen?: boolean};

export const reportsApi = api.injectEndpoints({
  endpoints: build => ({
    reports: build.infiniteQuery<Page<Report>, ReportFilter, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({queryArg: {isUnseen, ...params}, pageParam: cursor}) => ({
        path: isUnseen ? '/inbox/reports' : '/reports',
        params: {...params, cursor},
      }),
      providesTags: (_page, _error, {patientId}) => readTags('Report', patientId),
    }),
    report: build.query<Report, string>({
      query: id => `/reports/${encodeURIComponent(id)}`,
      providesTags: readTags('Report'),
    }),
    reportFile: build.query<FileReply, string>({
      query: fileUrl => ({path: fileUrl, wantsFile: true}),
      // Fetched at each opening, so that each is audited and a withdrawn file stays on no device.
      keepUnusedDataFor: 0,
      extraOptions: {isSaved: false},
    }),
  }),
});

export const {useReportsInfiniteQuery, useReportQuery, useReportFileQuery} = reportsApi;
