import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import {useLinkedPage} from '../../features/api/waitingRoom/useLinkedPage';
import {useDisplayQuery} from '../../features/api/waitingRoom/waitingRoomApi';
import {useNow} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import type {RouteProps} from '../../features/navigation/routes';
import {colors} from '../../shared/theme/colors';
import {space} from '../../shared/theme/metrics';
import {GlassCard} from '../../shared/ui/GlassCard';
import {GradientFill} from '../../shared/ui/GradientFill';
import {Text} from '../../shared/ui/Text';
import {DisplayColumn} from '../../widgets/waitingRoom/DisplayColumn';
import {LinkUnavailable} from '../../widgets/waitingRoom/LinkUnavailable';

const MIN_FONT_SIZE = 14;
const MAX_COLUMNS = 4;

export const DisplayScreen = ({route: {params}}: RouteProps<'Display'>) => {
  const {t} = useTranslation('wait');
  const {time} = useFormats();
  const now = useNow();
  const {width, height} = useWindowDimensions();
  const source = useLinkedPage('displays', params.key, useDisplayQuery({key: params.key}));

  if (!source.data) {
    return <LinkUnavailable source={source} />;
  }
  const {clinicName, doctors, utcOffsetMin} = source.data;
  const rowCount = Math.ceil(doctors.length / MAX_COLUMNS);
  const unit = Math.max(MIN_FONT_SIZE, Math.min(width / 56, height / (8 + 20 * rowCount)));
  const heading = {fontSize: 1.5 * unit};
  const isLive = !source.isOffline && !source.problem;

  return (
    <View style={styles.page}>
      <GradientFill gradient="home" />
      <ScrollView contentContainerStyle={styles.content}>
        <GlassCard style={styles.bar}>
          <Text role="heading" variant="headline" tone="inverse" style={[styles.name, heading]}>
            {clinicName}
          </Text>
          <Text variant="headline" tone="inverse" style={heading}>
            {isLive ? time(now.getTime(), utcOffsetMin) : t('display.reconnecting')}
          </Text>
        </GlassCard>
        <View style={styles.columns}>
          {doctors.map(doctor => (
            <DisplayColumn
              key={doctor.id}
              doctor={doctor}
              utcOffsetMin={utcOffsetMin}
              unit={unit}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.accent},
  content: {flexGrow: 1, gap: space.lg, padding: space.lg},
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    alignItems: 'center',
    paddingHorizontal: space.xl,
  },
  name: {flexGrow: 1, flexShrink: 1, flexBasis: 220},
  columns: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: space.lg,
  },
});
