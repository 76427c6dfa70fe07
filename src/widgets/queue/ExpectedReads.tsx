import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect} from 'react';

import {appointmentsApi} from '../../features/api/appointments/appointmentsApi';
import {followUpsApi} from '../../features/api/followUps/followUpsApi';
import {pickShownPages, usePagedSource} from '../../features/cache/useSource';
import {useToday} from '../../features/clock/useClock';
import {useAppSelector} from '../../features/redux/hooks';

/** Keeps every page that `selectExpected` reads in the cache. The desk has the first ones already. */
export const ExpectedReads = () => {
  const date = useToday();
  const hasHours = useAppSelector(state => state.session.clinic?.hasHours);
  const {items: booked, loadMore: loadBooked} = usePagedSource(
    appointmentsApi.useAppointmentsInfiniteQuery(hasHours ? {date} : skipToken, {
      selectFromResult: pickShownPages,
    }),
  );
  const {items: upcoming, loadMore: loadUpcoming} = usePagedSource(
    followUpsApi.useFollowUpsInfiniteQuery({view: 'upcoming'}, {selectFromResult: pickShownPages}),
  );

  useEffect(() => {
    loadBooked?.();
  }, [booked, loadBooked]);
  useEffect(() => {
    if (upcoming?.at(-1)?.dueDate === date) {
      loadUpcoming?.();
    }
  }, [upcoming, loadUpcoming, date]);
  return null;
};
