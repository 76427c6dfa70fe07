import {memo, useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Patient} from '../../../contract/schemas/patients';
import type {PrescriptionItem} from '../../../contract/schemas/prescriptions';
import type {Visit} from '../../../contract/schemas/visits';
import {useDraftCheck} from '../../features/api/chart/useDraftCheck';
import type {PatientPast} from '../../features/api/chart/usePatientPast';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {AfterPaint} from '../../shared/ui/AfterPaint';
import {Card} from '../../shared/ui/Card';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {KeyboardScrollView} from '../../shared/ui/screen/KeyboardScrollView';
import {TabPanes} from '../../shared/ui/screen/TabPanes';
import {useScrollPast} from '../../shared/ui/screen/useScrollPast';
import {SegmentedTabs} from '../../shared/ui/SegmentedTabs';
import {useTranslation} from '../../shared/ui/useTranslation';
import {CurrentMedicinesCard} from '../chart/CurrentMedicinesCard';
import {DiagnosisOffers} from '../chart/DiagnosisOffers';
import {useContinueMedicines} from '../chart/useContinueMedicines';
import {DraftSummary} from '../prescribing/DraftSummary';
import {PrescribePanel} from '../prescribing/PrescribePanel';
import {useDosedPatient} from '../prescribing/useDosedPatient';
import {useDraftList} from '../prescribing/useDraftList';
import {useAddItems} from '../prescribing/usePickMedicine';
import {PatientHeader} from '../records/PatientHeader';
import {RecordPane} from '../records/RecordPane';
import {useReopenTab, type RecordTab, useRecordTabs} from '../records/useRecordTabs';
import {DiagnosisField} from '../visits/DiagnosisField';
import {ConsultationActions} from './ConsultationActions';
import {ShortcutsButton} from './ShortcutsButton';
import {VisitDraft} from './VisitDraft';

type ConsultationPanesProps = {
  subject: VisitSubject;
  visit: Visit;
  patient: Patient;
  past: PatientPast;
};

/** Record, search and draft are side by side when wide. On a phone, Prescribe is the first tab. */
export const ConsultationPanes = memo(({subject, visit, patient, past}: ConsultationPanesProps) => {
  const {t} = useTranslation('prescribing');
  const {hasTwoPanes} = useLayout();
  const recordTabs = useRecordTabs(patient.id);
  const check = useDraftCheck(patient, past, visit);
  const dosed = useDosedPatient(patient, past);
  const addItems = useAddItems(useDraftList(subject));
  const [tab, setTab] = useState<RecordTab | 'prescribe'>('prescribe');
  const recordTab = tab === 'prescribe' ? 'history' : tab;
  useReopenTab(patient.id, setTab);

  const {scroll, scrollToTop, ...draftScroll} = useScrollPast();
  const onRepeat = useCallback(
    (items: PrescriptionItem[]) => {
      addItems(items);
      setTab('prescribe');
      // One at a time, they are picked from the list under the draft, which must stay in view.
      if (hasTwoPanes && items.length > 1) {
        scrollToTop();
      }
    },
    [addItems, hasTwoPanes, scrollToTop],
  );

  // The current medicines are under the draft, which leaves History to the visits.
  const showDraft = useCallback(() => {
    setTab('prescribe');
    scroll();
  }, [scroll]);

  const chart = {patient, past, check, continuing: useContinueMedicines(subject, dosed, onRepeat)};
  const header = <PatientHeader {...chart} onShowMedicines={showDraft} />;
  const medicines = <CurrentMedicinesCard {...chart} />;
  const {conditions} = past.chart;
  const consulting = useMemo(() => {
    const underDiagnosis = (
      <DiagnosisOffers patient={patient} visit={visit} conditions={conditions} />
    );
    return {visit, subject, underDiagnosis, onRepeat};
  }, [patient, visit, conditions, subject, onRepeat]);
  const renderRecord = (shown: RecordTab) => (
    <RecordPane
      tab={shown}
      patient={patient}
      consulting={consulting}
      header={!hasTwoPanes && header}
    />
  );
  const picker = (
    <PrescribePanel
      subject={subject}
      visit={visit}
      patient={dosed}
      history={past.history.known}
      findStop={past.findStop}
    />
  );
  const draft = (
    <VisitDraft subject={subject} visit={visit} patient={dosed} check={check} past={past} />
  );
  const actions = (
    <ConsultationActions
      subject={subject}
      check={check}
      visit={visit}
      past={past}
      onFinalised={hasTwoPanes ? scrollToTop : scroll}>
      {!hasTwoPanes && <DraftSummary visitId={visit.id} onPress={showDraft} />}
    </ConsultationActions>
  );

  if (hasTwoPanes) {
    return (
      <View style={styles.panes}>
        <View style={[styles.pane, styles.record]}>
          {header}
          <View style={styles.tabRow}>
            <SegmentedTabs
              options={recordTabs}
              value={recordTab}
              onChange={setTab}
              style={styles.pane}
            />
            <ShortcutsButton />
          </View>
          <TabPanes tab={recordTab} mainTab="history" renderPane={renderRecord} />
        </View>
        <View style={styles.pane}>
          <KeyboardScrollView>{picker}</KeyboardScrollView>
          <AfterPaint>
            {/* Pinned below: it grows when a group fills it in, and must move no chip. */}
            <Card style={styles.diagnosis}>
              <DiagnosisField visit={visit} subject={subject} />
              {consulting.underDiagnosis}
            </Card>
          </AfterPaint>
        </View>
        <View style={styles.pane}>
          <AfterPaint>
            <KeyboardScrollView ref={draftScroll.ref}>
              <View onLayout={draftScroll.onLayout} style={styles.stack}>
                {draft}
              </View>
              <AfterPaint>{medicines}</AfterPaint>
            </KeyboardScrollView>
            {actions}
          </AfterPaint>
        </View>
      </View>
    );
  }
  const prescribing = (
    <KeyboardScrollView ref={draftScroll.ref}>
      <View onLayout={draftScroll.onLayout} style={styles.stack}>
        {header}
        {picker}
      </View>
      <AfterPaint>
        {draft}
        {medicines}
      </AfterPaint>
    </KeyboardScrollView>
  );
  return (
    <>
      <Gutter style={styles.tabs}>
        <SegmentedTabs
          options={[{value: 'prescribe', label: t('consultation.prescribe')}, ...recordTabs]}
          value={tab}
          onChange={setTab}
        />
      </Gutter>
      <TabPanes
        tab={tab}
        mainTab="prescribe"
        renderPane={shown => (shown === 'prescribe' ? prescribing : renderRecord(shown))}
      />
      <AfterPaint>{actions}</AfterPaint>
    </>
  );
});

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row', gap: space.md},
  pane: {flex: 1},
  record: {gap: space.gutter},
  stack: {gap: space.md},
  diagnosis: {marginVertical: space.gutter, padding: space.gutter, paddingBottom: space.xs},
  tabRow: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  tabs: {paddingBottom: space.gutter},
});
