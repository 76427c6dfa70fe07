import {useMemo} from 'react';

import {isActiveFollowUp} from '../../../../contract/rules/followUps';
import type {FollowUp} from '../../../../contract/schemas/followUps';
import {useToday} from '../../clock/useClock';
import {useAppSelector} from '../../redux/hooks';
import {pickShownPages, usePagedSource} from '../../cache/useSource';
import {type FollowUpFilter, useFollowUpsInfiniteQuery} from './followUpsApi';
import {changeFollowUp, setFollowUp} from './followUpWrites';

export type ShownFollowUp = FollowUp & {isUnsent?: boolean};

/** Active follow-ups, with queued writes drawn over them. `known` holds those even offline. */
export const useFollowUps = (filter: FollowUpFilter) => {
  const {view, patientId} = filter;
  const today = useToday();
  const source = usePagedSource<FollowUp>(
    useFollowUpsInfiniteQuery(filter, {selectFromResult: pickShownPages}),
  );
  const added = useAppSelector(setFollowUp.selectPending);
  const changed = useAppSelector(changeFollowUp.selectPending);
  const stored = source.items;

  const known = useMemo(() => {
    const drawn: ShownFollowUp[] = [
      ...added.map(
        ({input, reply, queuedAt}): ShownFollowUp =>
          reply ?? {
            ...input,
            visitId: input.visitId ?? null,
            status: 'scheduled',
            createdAt: queuedAt,
            patientPhone: null,
            doctorName: '',
            smsFailed: false,
            isUnsent: true,
          },
      ),
      ...(stored ?? []),
      ...changed.map(
        ({input, reply}) => reply ?? {...input.followUp, ...input.change, isUnsent: true},
      ),
    ];
    const direction = view === 'overdue' ? -1 : 1;
    return [...new Map(drawn.map(followUp => [followUp.id, followUp])).values()]
      .filter(
        followUp => isActiveFollowUp(followUp) && (!patientId || followUp.patientId === patientId),
      )
      .filter(({dueDate}) => view === 'active' || dueDate < today === (view === 'overdue'))
      .sort((a, b) => direction * a.dueDate.localeCompare(b.dueDate));
  }, [stored, added, changed, view, patientId, today]);

  return {...source, items: stored && known, known};
};
