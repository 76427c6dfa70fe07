import {useState} from 'react';
import FileX from 'lucide-react-native/icons/file-x';
import {ScrollView, StyleSheet, View} from 'react-native';

import {useReport} from '../../features/api/reports/useReports';
import type {RouteProps} from '../../features/navigation/routes';
import {space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {EmptyState} from '../../shared/ui/EmptyState';
import {StaleBanner} from '../../shared/ui/lists/StaleBanner';
import {NotLoadedScreen} from '../../shared/ui/screen/NotLoadedScreen';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {ReportValuesCard} from '../../widgets/labValues/ReportValuesCard';
import {ReportDocument} from '../../widgets/reports/ReportDocument';
import {ReportSummary} from '../../widgets/reports/ReportSummary';
import {WithdrawButton} from '../../widgets/reports/WithdrawButton';

const SUMMARY_WIDTH = 360;

export const ReportScreen = ({route: {params}}: RouteProps<'Report'>) => {
  const {t} = useTranslation('centres');
  const {hasTwoPanes} = useLayout();
  const source = useReport(params.reportId);
  const [revealedId, setRevealedId] = useState<string>();
  const report = source.data;
  if (!report) {
    return <NotLoadedScreen title={t('report.title')} source={source} />;
  }

  return (
    <Screen width="full" title={report.title} actions={<WithdrawButton report={report} />}>
      <View style={[styles.panes, hasTwoPanes && styles.row]}>
        <ScrollView
          style={hasTwoPanes ? styles.beside : styles.above}
          contentContainerStyle={styles.summary}>
          <StaleBanner source={source} />
          <ReportSummary report={report} />
          {!report.withdrawnAt && <ReportValuesCard report={report} />}
        </ScrollView>
        <View style={styles.document}>
          {report.withdrawnAt && revealedId !== report.id ? (
            <EmptyState
              icon={FileX}
              text={t('withdrawal.kept')}
              action={{label: t('withdrawal.reveal'), onPress: () => setRevealedId(report.id)}}
            />
          ) : (
            <ReportDocument key={report.id} report={report} />
          )}
        </View>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  panes: {flex: 1, gap: space.gutter},
  row: {flexDirection: 'row', gap: space.md},
  above: {flexGrow: 0, maxHeight: '38%'},
  beside: {flexGrow: 0, width: SUMMARY_WIDTH},
  summary: {gap: space.gutter},
  document: {flex: 1},
});
