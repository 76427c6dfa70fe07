import {useMemo} from 'react';

import {isActiveFollowUp} from '../../../../contract/rules/followUps';
import type {FollowUp, FollowUpView} from '../../../../contract/schemas/followUps';
import {pickShownPages, usePagedSource} from '../../cache/useSource';
import {useToday} from '../../clock/useClock';
import type {MaybeUnsent} from '../../outbox/definePending';
import {usePendingRows} from '../../outbox/usePending';
import {useReportViews} from '../audit/useReportViews';
import {followUpsApi} from './followUpsApi';

export type ShownFollowUp = MaybeUnsent<FollowUp>;

/** Active follow-ups, with queued writes applied. `known` has those even when no list is saved. */
export const useFollowUps = (filter: {view: Exclude<FollowUpView, 'all'>; patientId?: string}) => {
  const {view, patientId} = filter;
  const today = useToday();
  const source = usePagedSource(
    followUpsApi.useFollowUpsInfiniteQuery(filter, {selectFromResult: pickShownPages}),
  );
  const rows = usePendingRows(followUpsApi.pending, source.items, patientId);
  useReportViews('followUp', patientId ?? view, source.items);

  const known = useMemo(() => {
    const direction = view === 'overdue' ? -1 : 1;
    return rows
      .filter(isActiveFollowUp)
      .filter(({dueDate}) => view === 'active' || dueDate < today === (view === 'overdue'))
      .sort((a, b) => direction * a.dueDate.localeCompare(b.dueDate));
  }, [rows, view, today]);

  return {...source, items: source.items && known, known};
};
