import {memo, useCallback, useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';

import type {PrescriptionItem} from '../../../contract/schemas/prescriptions';
import type {DraftCheck} from '../../features/api/medicines/useDraftCheck';
import {queueDraft} from '../../features/api/prescriptions/draftActions';
import {selectDraftOf} from '../../features/api/prescriptions/selectDrafts';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {useAppDispatch, useAppSelector, useIsOffline} from '../../features/redux/hooks';
import {space} from '../../shared/theme/metrics';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {Notice} from '../../shared/ui/Notice';
import {Text} from '../../shared/ui/Text';
import {useProblemText} from '../../shared/ui/useProblemText';
import {useQueueSoon} from '../visits/useQueueSoon';
import {DraftItems} from './DraftItems';
import {PharmacyChoice} from './PharmacyChoice';
import {SaveAsGroupButton} from './SaveAsGroupButton';

const NO_ITEMS: PrescriptionItem[] = [];

type DraftCardProps = {subject: VisitSubject; check: DraftCheck};

export const DraftCard = memo(({subject, check}: DraftCardProps) => {
  const {t} = useTranslation('prescribing');
  const describeProblem = useProblemText();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const {draft, refused} =
    useAppSelector(state => selectDraftOf(state, subject.visitId), shallowEqual) ?? {};
  const items = draft?.items ?? NO_ITEMS;
  const isEmpty = items.length === 0;
  const hasChoices = useDeferredValue(!isEmpty) && !isEmpty;
  useQueueSoon(
    useCallback(() => dispatch(queueDraft(subject)), [dispatch, subject]),
    draft,
  );

  return (
    <GroupedCard
      caption={
        isEmpty ? t('draft.title') : [t('draft.title'), t('draft.count', {count: items.length})]
      }>
      {refused && (
        <Notice
          tone="danger"
          title={t('draft.notSent')}
          text={refused.warnings.length > 0 ? t('draft.needsConfirming') : describeProblem(refused)}
          style={styles.notice}
        />
      )}
      {!isEmpty && !check.isComplete && isOffline && (
        <Notice tone="warning" text={t('draft.partlyChecked')} style={styles.notice} />
      )}
      {isEmpty && (
        <Text tone="secondary" isCentred style={styles.empty}>
          {t('draft.empty')}
        </Text>
      )}
      <DraftItems subject={subject} items={items} check={check} held={refused?.warnings} />
      <View style={[styles.choices, !hasChoices && styles.hidden]}>
        <PharmacyChoice subject={subject} chosenId={draft?.pharmacyId} />
        <SaveAsGroupButton subject={subject} />
      </View>
    </GroupedCard>
  );
});

const styles = StyleSheet.create({
  notice: {margin: space.gutter, marginBottom: 0},
  empty: {padding: space.lg},
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.gutter,
  },
  hidden: {display: 'none'},
});
