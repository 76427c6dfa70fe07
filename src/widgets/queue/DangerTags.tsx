import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';

import type {Vitals} from '../../../contract/schemas/visits';
import {useReportViews} from '../../features/api/audit/useReportViews';
import type {ShownEntry} from '../../features/api/queue/applyPendingToQueue';
import {selectVitalsInDanger} from '../../features/api/queue/selectVitalsInDanger';
import {useAppSelector} from '../../features/redux/hooks';
import {colors} from '../../shared/theme/colors';
import {radii, space} from '../../shared/theme/metrics';
import {TodaysVitals} from '../vitals/TodaysVitals';

type DangerTagsProps = {entry: ShownEntry; isOnGlass?: boolean};

const Tags = ({entry, isOnGlass, vitals}: DangerTagsProps & {vitals: Vitals[]}) => {
  useReportViews('vitals', 'dangerous', vitals);
  return (
    <View style={[styles.tags, isOnGlass && styles.backed]}>
      <TodaysVitals isOnlyDangerous patient={entry.patient} vitals={vitals} />
    </View>
  );
};

/** A row that is in no danger pays for one selector and nothing more. */
export const DangerTags = (props: DangerTagsProps) => {
  const vitals = useAppSelector(state => selectVitalsInDanger(state, props.entry), shallowEqual);
  return vitals && <Tags {...props} vitals={vitals} />;
};

const styles = StyleSheet.create({
  tags: {maxWidth: '100%', alignSelf: 'flex-start', marginTop: 2},
  backed: {marginTop: space.xs, borderRadius: radii.row, backgroundColor: colors.surface},
});
