import {useMemo} from 'react';

import {usePendingRecord, usePendingRows} from '../../outbox/usePending';
import {useReportViews} from '../audit/useReportViews';
import {useListedRecord} from '../../cache/useListedRecord';
import {pickShownPages, usePagedSource} from '../../cache/useSource';
import {NO_RECORDS, useIsUnregistered} from '../patients/useIsUnregistered';
import {
  prescriptionsApi,
  type ShownPrescription,
  usePrescriptionsInfiniteQuery,
} from './prescriptionsApi';

export const dateOfPrescription = ({signed, writtenOn, createdAt}: ShownPrescription) =>
  signed?.date ?? writtenOn ?? createdAt.slice(0, 10);

export const isWithdrawn = ({status}: ShownPrescription) => status === 'cancelled';

/** A patient's finalised prescriptions, newest first. `known` has the queued ones even offline. */
export const useHistory = (patientId: string) => {
  const skip = useIsUnregistered(patientId);
  const source = usePagedSource(
    usePrescriptionsInfiniteQuery({patientId}, {selectFromResult: pickShownPages, skip}),
  );
  const stored = skip ? NO_RECORDS : source.items;
  const known = usePendingRows(prescriptionsApi.pending, stored, patientId);
  useReportViews('prescription', patientId, source.items);

  return useMemo(() => ({...source, items: stored && known, known}), [source, stored, known]);
};

export const usePrescription = (
  id: string,
  options?: {refetchOnMountOrArgChange: true; pollingInterval: number},
) => {
  const {prescription, prescriptions} = prescriptionsApi.endpoints;
  const query = prescription.useQuery({id}, options);
  const source = useListedRecord(query, id, prescriptions);
  useReportViews('prescription', id, source.data && [source.data]);
  const data = usePendingRecord(prescriptionsApi.pending, source.data);
  return {...source, data, isFetching: query.isFetching};
};
