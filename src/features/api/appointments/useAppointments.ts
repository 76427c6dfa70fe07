import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useMemo} from 'react';

import type {Appointment} from '../../../../contract/schemas/appointments';
import {pickShownPages, usePagedSource} from '../../cache/useSource';
import {useToday} from '../../clock/useClock';
import type {MaybeUnsent} from '../../outbox/definePending';
import {usePendingRows} from '../../outbox/usePending';
import {useAppSelector} from '../../redux/hooks';
import {useReportViews} from '../audit/useReportViews';
import {appointmentsApi} from './appointmentsApi';

export type ShownAppointment = MaybeUnsent<Appointment>;

/** One day's, or one patient's that are still to come. */
type Filter = {date: string; patientId?: undefined} | {date?: undefined; patientId: string};

/** With queued writes applied. `known` has those even when no list is saved. */
export const useAppointments = (filter: Filter | undefined) => {
  const {date, patientId} = filter ?? {};
  const today = useToday();
  const hasHours = useAppSelector(state => state.session.clinic?.hasHours);
  const source = usePagedSource(
    appointmentsApi.useAppointmentsInfiniteQuery(hasHours && filter ? filter : skipToken, {
      selectFromResult: pickShownPages,
    }),
  );
  const {loadMore, items} = source;
  const rows = usePendingRows(appointmentsApi.pending, items, patientId);
  useReportViews('appointment', date ?? patientId ?? '', items);
  useEffect(() => {
    loadMore?.();
  }, [loadMore, items]);

  const known = useMemo(
    () =>
      rows
        .filter(row =>
          date
            ? row.date === date && row.status !== 'cancelled'
            : row.date >= today && row.status === 'booked',
        )
        .sort((a, b) => (a.date + a.time).localeCompare(b.date + b.time)),
    [rows, date, today],
  );

  return {...source, items: items && known, known};
};
