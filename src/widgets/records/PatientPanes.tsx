import {type ReactNode, useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Patient} from '../../../contract/schemas/patients';
import {useDraftCheck} from '../../features/api/chart/useDraftCheck';
import {usePatientPast} from '../../features/api/chart/usePatientPast';
import {space, widths} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {KeyboardScrollView} from '../../shared/ui/screen/KeyboardScrollView';
import {SegmentedTabs} from '../../shared/ui/SegmentedTabs';
import {CurrentMedicinesCard} from '../chart/CurrentMedicinesCard';
import {PatientHeader} from './PatientHeader';
import {RecordPane} from './RecordPane';
import {useReopenTab, type RecordTab, useRecordTabs} from './useRecordTabs';

type PatientPanesProps = {
  patient: Patient;
  /** Shown only where the patient's facts have a pane of their own. */
  aside: ReactNode;
};

export const PatientPanes = ({patient, aside}: PatientPanesProps) => {
  const {hasTwoPanes} = useLayout();
  const tabs = useRecordTabs(patient.id);
  const past = usePatientPast(patient.id);
  const [tab, setTab] = useState<RecordTab>('history');
  useReopenTab(patient.id, setTab);
  const chart = {patient, past, check: useDraftCheck(patient, past)};
  const showHistory = useCallback(() => setTab('history'), []);
  const header = <PatientHeader {...chart} onShowMedicines={showHistory} showsContact />;

  return (
    <View style={styles.panes}>
      {hasTwoPanes && (
        <View style={styles.aside}>
          <KeyboardScrollView>
            {header}
            {aside}
          </KeyboardScrollView>
        </View>
      )}
      <View style={styles.record}>
        <Gutter>
          <SegmentedTabs options={tabs} value={tab} onChange={setTab} />
        </Gutter>
        <RecordPane
          tab={tab}
          patient={patient}
          header={
            <>
              {!hasTwoPanes && header}
              {tab === 'history' && <CurrentMedicinesCard {...chart} />}
            </>
          }
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row', gap: space.xl},
  aside: {width: '36%', maxWidth: widths.dialog},
  record: {flex: 1, gap: space.gutter},
});
