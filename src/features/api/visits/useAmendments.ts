import type {ListedVisit, VisitChange} from '../../../../contract/schemas/visits';
import {useListSource} from '../../cache/useSource';
import {useAppSelector} from '../../redux/hooks';
import {useReportViews} from '../audit/useReportViews';
import {visitsApi} from './visitsApi';
import {saveVisitText} from './visitWrites';

/** What each amendment replaced, newest first, with those still queued. */
export const useAmendments = ({id, amendedAt, doctorName}: ListedVisit) => {
  const {items, isLoading} = useListSource(
    visitsApi.useVisitHistoryQuery({id}, {skip: !amendedAt}),
  );
  useReportViews('visit', id);
  const unsent = useAppSelector(saveVisitText.selectAll).flatMap(
    ({input: {visitId, before}, status, queuedAt}): VisitChange[] =>
      visitId === id && before && status !== 'sent'
        ? [{before, isAmendment: true, memberName: doctorName, changedAt: queuedAt}]
        : [],
  );

  return {
    amendments: [...unsent.reverse(), ...(items ?? [])].filter(change => change.isAmendment),
    isIncomplete: !!amendedAt && !items && !isLoading,
  };
};
