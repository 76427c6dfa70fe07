import {StyleSheet, View} from 'react-native';

import {isOnTeam} from '../../../contract/rules/isOnTeam';
import type {Report} from '../../../contract/schemas/reports';
import {useTimeFormats} from '../../features/clock/useTimeFormats';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useMember} from '../../features/session/useSession';
import {space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {InitialsBadge} from '../../shared/ui/InitialsBadge';
import {Notice} from '../../shared/ui/Notice';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {ReportTags} from './ReportTags';

export const ReportSummary = ({report}: {report: Report}) => {
  const {t} = useTranslation('centres');
  const {navigate} = useAppNavigation();
  const when = useTimeFormats();
  const role = useMember()?.role;

  const {patientId, patientName, summary, withdrawalReason} = report;

  return (
    <Card variant="rows">
      <ListRow
        title={patientName}
        subtitle={`${report.centreName ?? t('outside.source')} · ${when.dayAndTime(report.resultedAt)}`}
        leading={<InitialsBadge name={patientName} />}
        hasChevron={isOnTeam(role)}
        onPress={isOnTeam(role) ? () => navigate('PatientDetail', {patientId}) : undefined}>
        <ReportTags report={report} />
      </ListRow>
      {!!(withdrawalReason ?? summary) && (
        <View style={styles.textBlock}>
          {withdrawalReason ? (
            <Notice tone="danger" title={t('withdrawal.warning')} text={withdrawalReason} />
          ) : (
            <Text selectable variant="value">
              {summary}
            </Text>
          )}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  textBlock: {paddingHorizontal: space.lg, paddingVertical: space.md},
});
