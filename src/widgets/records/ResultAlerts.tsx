import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {listCriticalValues, seriesKeyOf} from '../../../contract/rules/chart/labSeries';
import type {LabValue} from '../../../contract/schemas/labValues';
import type {Patient} from '../../../contract/schemas/patients';
import {useReportViews} from '../../features/api/audit/useReportViews';
import {useNewReports} from '../../features/api/reports/useReports';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {colors} from '../../shared/theme/colors';
import {radii, sizes, space} from '../../shared/theme/metrics';
import {Icon} from '../../shared/ui/Icon';
import {Tappable} from '../../shared/ui/Tappable';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {LabTrendSheet} from '../labValues/LabTrendSheet';
import {useLabText} from '../labValues/useLabText';

type BannerProps = {title: string; text: string; isUnread?: boolean; onPress: () => void};

const Banner = ({title, text, isUnread, onPress}: BannerProps) => {
  const tone = isUnread ? 'inverse' : 'danger';
  return (
    <View role="alert">
      <Tappable onPress={onPress} style={[styles.banner, isUnread && styles.unread]}>
        <Icon icon={isUnread ? Siren : TriangleAlert} size={20} color={colors[tone]} />
        <View style={styles.words}>
          <Text variant="label" tone={tone} numberOfLines={3}>
            {title}
          </Text>
          {!!text && (
            <Text variant="small" tone={tone} numberOfLines={2}>
              {text}
            </Text>
          )}
        </View>
        <Icon icon={ChevronRight} size={20} color={colors[tone]} />
      </Tappable>
    </View>
  );
};

/** The newest unread urgent report, and any other recent critical value, read or not. */
export const ResultAlerts = ({patient, labValues}: {patient: Patient; labValues: LabValue[]}) => {
  const {t} = useTranslation('labs', {keyPrefix: 'alerts'});
  const {navigate} = useAppNavigation();
  const {day} = useFormats();
  const today = useToday();
  const {lineOf} = useLabText();
  const [openKeys, setOpenKeys] = useState<string[]>();
  const urgent = useNewReports(patient.id)?.filter(({isUrgent}) => isUrgent) ?? [];
  const [report] = urgent;
  const critical = listCriticalValues(labValues, today);
  const ofReport = critical.filter(value => value.reportId === report?.id);
  const others = critical.filter(value => !ofReport.includes(value));
  const days = [...new Set(others.map(value => day(value.takenOn, today)))].join(', ');
  // These keys match no read, so only what the banners show is logged as viewed.
  useReportViews('report', `alerts ${patient.id}`, report && [report]);
  useReportViews('labValue', `alerts ${patient.id}`, critical);

  return (
    <>
      {report && (
        <Banner
          isUnread
          title={t('urgent', {count: urgent.length, title: report.title})}
          text={ofReport.map(lineOf).join(', ') || report.summary}
          onPress={() => navigate('Report', {reportId: report.id})}
        />
      )}
      {others.length > 0 && (
        <Banner
          title={others.map(lineOf).join(', ')}
          text={t('critical', {count: others.length, days})}
          onPress={() => setOpenKeys(others.map(seriesKeyOf))}
        />
      )}
      {openKeys && (
        <LabTrendSheet
          patientId={patient.id}
          keys={openKeys}
          onClose={() => setOpenKeys(undefined)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 6,
    paddingLeft: 14,
    paddingRight: space.gutter,
    borderRadius: radii.control,
    backgroundColor: colors.danger10,
  },
  unread: {backgroundColor: colors.danger},
  words: {flex: 1},
});
