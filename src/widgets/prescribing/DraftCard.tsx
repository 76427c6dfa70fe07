import {memo, useCallback, useDeferredValue, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';

import {areSameItems} from '../../../contract/rules/prescribing/sameItems';
import type {PrescriptionItem} from '../../../contract/schemas/prescriptions';
import type {Visit} from '../../../contract/schemas/visits';
import type {DraftCheck} from '../../features/api/chart/useDraftCheck';
import {queueDraft} from '../../features/api/prescriptions/draftActions';
import {selectDraftOf} from '../../features/api/prescriptions/selectDrafts';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {useAppDispatch, useAppSelector, useIsOffline} from '../../features/redux/hooks';
import {space} from '../../shared/theme/metrics';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {Notice} from '../../shared/ui/Notice';
import {Text} from '../../shared/ui/Text';
import {useProblemText} from '../../shared/ui/useProblemText';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useAutosave} from '../visits/useAutosave';
import {AllDaysButton, type DaysChange} from './AllDaysButton';
import {DraftItems} from './DraftItems';
import {PharmacyChoice} from './PharmacyChoice';
import {SaveAsGroupButton} from './SaveAsGroupButton';
import type {DosedPatient} from './useDosedPatient';

const NO_ITEMS: PrescriptionItem[] = [];

type DraftCardProps = {
  subject: VisitSubject;
  visit: Visit;
  patient: DosedPatient;
  check: DraftCheck;
  /** Once a prescription has been sent, that is shown in place of an empty draft. */
  hidesWhenEmpty: boolean;
};

export const DraftCard = memo(
  ({subject, visit, patient, check, hidesWhenEmpty}: DraftCardProps) => {
    const {t} = useTranslation('prescribing');
    const describeProblem = useProblemText();
    const dispatch = useAppDispatch();
    const isOffline = useIsOffline();
    const {draft, refused} =
      useAppSelector(state => selectDraftOf(state, subject.visitId), shallowEqual) ?? {};
    const items = draft?.items ?? NO_ITEMS;
    const isEmpty = items.length === 0;
    const isAllGivenHere = !isEmpty && items.every(item => item.isGivenHere);
    const [daysChange, setDaysChange] = useState<DaysChange>();
    const leftAlone =
      daysChange && areSameItems(daysChange.items, items) ? daysChange.leftAlone : [];
    const hasChoices = useDeferredValue(!isEmpty) && !isEmpty;
    useAutosave(
      useCallback(() => dispatch(queueDraft(subject)), [dispatch, subject]),
      draft,
    );

    if (isEmpty && hidesWhenEmpty) {
      return null;
    }
    return (
      <GroupedCard
        caption={
          isEmpty ? t('draft.title') : [t('draft.title'), t('draft.count', {count: items.length})]
        }>
        {refused && (
          <Notice
            tone="danger"
            title={t('draft.notSent')}
            text={
              refused.warnings.length > 0 ? t('draft.needsConfirming') : describeProblem(refused)
            }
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
        <DraftItems
          subject={subject}
          patient={patient}
          items={items}
          check={check}
          serverWarnings={refused?.warnings}
        />
        {leftAlone.length > 0 && (
          <Notice
            tone="warning"
            title={t('allDays.leftAlone')}
            text={leftAlone
              .map(({name, reason}) => t(`allDays.reasons.${reason}`, {name}))
              .join('\n')}
            style={styles.notice}
          />
        )}
        <View style={[styles.choices, !hasChoices && styles.hidden]}>
          {!isAllGivenHere && <AllDaysButton subject={subject} onChanged={setDaysChange} />}
          {!isAllGivenHere && <PharmacyChoice subject={subject} chosenId={draft?.pharmacyId} />}
          <SaveAsGroupButton visit={visit} subject={subject} />
        </View>
      </GroupedCard>
    );
  },
);

const styles = StyleSheet.create({
  notice: {margin: space.gutter, marginBottom: 0},
  empty: {padding: space.lg},
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    padding: space.gutter,
  },
  hidden: {display: 'none'},
});
