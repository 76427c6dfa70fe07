import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {DoctorQueue} from '../../../contract/schemas/waitingRoom';
import {colors} from '../../shared/theme/colors';
import {radii, space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {Text} from '../../shared/ui/Text';
import {useAwayText} from './useAwayText';

type DisplayColumnProps = {
  doctor: DoctorQueue;
  utcOffsetMin: number;
  /** The smallest text. Everything is sized from it, to be read across a room. */
  unit: number;
};

export const DisplayColumn = ({doctor, utcOffsetMin, unit}: DisplayColumnProps) => {
  const {t} = useTranslation('wait');
  const awayText = useAwayText(doctor.awayUntil, utcOffsetMin);
  const {displayName, nowServing, nextTokens, waitingCount} = doctor;
  const sized = (units: number) => ({fontSize: units * unit});

  return (
    <Card role="group" aria-label={displayName} style={[styles.column, {flexBasis: 12 * unit}]}>
      <Text variant="headline" isCentred numberOfLines={2} style={sized(1.5)}>
        {displayName}
      </Text>
      <View aria-live="polite" style={styles.serving}>
        <Text tone={awayText ? 'warning' : 'secondary'} isCentred style={sized(1.2)}>
          {awayText ?? t('nowServing')}
        </Text>
        <Text
          variant="headline"
          tone={nowServing ? 'accent' : 'secondary'}
          isCentred
          style={sized(6)}>
          {nowServing ?? '–'}
        </Text>
      </View>
      <Text tone="secondary" isCentred style={sized(1)}>
        {waitingCount > 0 ? t('display.next', {people: waitingCount}) : t('nobodyWaiting')}
      </Text>
      <View style={[styles.tokens, {minHeight: 3 * unit}]}>
        {nextTokens.map((token, index) => (
          <Text key={index} variant="headline" isCentred style={[styles.token, sized(1.7)]}>
            {token}
          </Text>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  column: {flexGrow: 1, gap: space.gutter, padding: space.xl},
  serving: {flexGrow: 1, justifyContent: 'center'},
  tokens: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'flex-start',
    gap: space.gutter,
  },
  token: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.control,
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
});
