import {useState} from 'react';
import {shallowEqual} from 'react-redux';

import {useServerClock} from '../../clock/useClock';
import {useAppSelector} from '../../redux/hooks';
import {useReportViews} from '../audit/useReportViews';
import {selectOwnDrafts} from './selectDrafts';

/** Drafts reach the device in the background. Opening a visit is a view of those that it already had. */
export const useReportDraftViews = (visitId: string) => {
  const clock = useServerClock();
  const [openedAt] = useState(() => clock().toISOString());
  const drafts = useAppSelector(
    state =>
      selectOwnDrafts(state).data?.items.filter(
        draft => draft.visitId === visitId && draft.createdAt < openedAt,
      ),
    shallowEqual,
  );
  useReportViews('prescription', visitId, drafts);
};
