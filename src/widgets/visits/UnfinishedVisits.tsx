import {memo} from 'react';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import {shallowEqual} from 'react-redux';

import {useOwnDraftsQuerySubscription} from '../../features/api/prescriptions/prescriptionsApi';
import {emptiedDrafts, selectDrafts} from '../../features/api/prescriptions/selectDrafts';
import {selectOwnLine} from '../../features/api/queue/selectQueue';
import {useOpenVisits, useVisit} from '../../features/api/visits/useVisits';
import {visitPlans} from '../../features/api/visits/visitPlan';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useAppSelector} from '../../features/redux/hooks';
import type {RootState} from '../../features/redux/storeTypes';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';

const selectQueuedVisitIds = (state: RootState) => {
  const {current, waiting = []} = selectOwnLine(state) ?? {};
  return [current, ...waiting].flatMap(entry => entry?.visitId ?? []);
};

type UnfinishedRowProps = {visitId: string; patientId: string; detail: string; isRefused?: boolean};

const UnfinishedRow = ({visitId, patientId, detail, isRefused}: UnfinishedRowProps) => {
  const {t} = useTranslation('records');
  const navigation = useAppNavigation();
  const formats = useFormats();
  const today = useToday();
  const visit = useVisit(visitId, patientId).data;
  return (
    <ListRow
      title={visit?.patientName ?? t('patient.title')}
      note={visit && formats.day(visit.date, today)}
      icon={FilePenLine}
      iconTone={isRefused ? 'danger' : 'warning'}
      hasChevron
      onPress={() => navigation.navigate('Consultation', {visitId, patientId})}>
      <Text variant="small" tone={isRefused ? 'danger' : 'secondary'}>
        {detail}
      </Text>
    </ListRow>
  );
};

/** The doctor's open visits and unsent drafts that the queue does not show. A refused draft is always listed. */
export const UnfinishedVisits = memo(() => {
  const {t} = useTranslation(['prescribing', 'queue']);
  useOwnDraftsQuerySubscription();
  const exceptVisitIds = useAppSelector(selectQueuedVisitIds, shallowEqual);
  // Filtered in the selector, so that editing the open draft does not re-render this behind it.
  const drafts = useAppSelector(
    state =>
      selectDrafts(state).filter(
        ({draft, refused}) =>
          draft.items.length > 0 && (refused || !exceptVisitIds.includes(draft.visitId)),
      ),
    shallowEqual,
  );
  const openVisits = useOpenVisits().filter(({id}) => !exceptVisitIds.includes(id));
  const emptied = Object.values(useAppSelector(emptiedDrafts.selectAll)).filter(
    ({visitId}) => !exceptVisitIds.includes(visitId),
  );
  const plans = Object.values(useAppSelector(visitPlans.selectAll)).filter(
    ({visitId}) => !exceptVisitIds.includes(visitId),
  );
  const rows: UnfinishedRowProps[] = [
    ...emptied.map(draft => ({...draft, detail: t('queue:emptiedDraft.title')})),
    ...openVisits.map(({id, patientId}) => ({
      visitId: id,
      patientId,
      detail: t('unfinished.open'),
    })),
    ...plans.map(({visitId, patientId}) => ({visitId, patientId, detail: t('unfinished.draft')})),
    ...drafts.map(({draft: {visitId, patientId}, refused}) => ({
      visitId,
      patientId,
      detail: t(refused ? 'draft.notSent' : 'unfinished.draft'),
      isRefused: Boolean(refused),
    })),
  ];
  const shown = [...new Map(rows.map(row => [row.visitId, row])).values()];

  return (
    shown.length > 0 && (
      <GroupedCard variant="rows" caption={t('unfinished.title')}>
        {shown.map(row => (
          <UnfinishedRow key={row.visitId} {...row} />
        ))}
      </GroupedCard>
    )
  );
});
