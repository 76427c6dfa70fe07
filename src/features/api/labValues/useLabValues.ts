import {useMemo} from 'react';

import type {LabValue} from '../../../../contract/schemas/labValues';
import {pickShown, pickShownPages, useListSource, usePagedSource} from '../../cache/useSource';
import {usePendingRows} from '../../outbox/usePending';
import {useReportViews} from '../audit/useReportViews';
import {useIsUnregistered} from '../patients/useIsUnregistered';
import {labTestsApi, labValuesApi} from './labValuesApi';

const newestFirst = (a: LabValue, b: LabValue) =>
  Date.parse(b.takenOn) - Date.parse(a.takenOn) ||
  Date.parse(b.recordedAt) - Date.parse(a.recordedAt) ||
  a.position - b.position;

/** A patient's values, newest first, with those still queued. Only `all` has those entered in error. */
export const useLabValues = (patientId: string) => {
  const skip = useIsUnregistered(patientId);
  const source = usePagedSource(
    labValuesApi.useLabValuesInfiniteQuery({patientId}, {selectFromResult: pickShownPages, skip}),
  );
  const rows = usePendingRows(labValuesApi.pending, source.items, patientId);

  return useMemo(() => {
    const all = [...rows].sort(newestFirst);
    return {all, valid: all.filter(value => !value.enteredInErrorAt), source};
  }, [rows, source]);
};

/** For a screen that lists them, which the audit log counts as a view. */
export const useShownLabValues = (patientId: string) => {
  const values = useLabValues(patientId);
  useReportViews('labValue', patientId, values.source.items);
  return values;
};

export const useReportValues = (id: string) => {
  const {items} = useListSource(
    labValuesApi.useReportValuesQuery({id}, {selectFromResult: pickShown}),
  );
  useReportViews('labValue', id, items);
  return usePendingRows(labValuesApi.pending, items).filter(
    value => value.reportId === id && !value.enteredInErrorAt,
  );
};

export const useLabValueCorrections = (id: string) => {
  useReportViews('labValue', id);
  return useListSource(labValuesApi.useLabValueHistoryQuery({id}));
};

/** Undefined until it has been fetched once on this device. */
export const useLabKnowledge = () =>
  labTestsApi.useLabTestsQuery(undefined, {selectFromResult: pickShown}).currentData;
