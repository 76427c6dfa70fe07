import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {WaitingRoom} from '../../../contract/schemas/waitingRoom';
import {colors} from '../../shared/theme/colors';
import {space} from '../../shared/theme/metrics';
import {GlassCard} from '../../shared/ui/GlassCard';
import {GradientFill} from '../../shared/ui/GradientFill';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {DisplayColumn} from './DisplayColumn';
import {fitText, layOutDisplay} from './displayLayout';
import {useRoomTimes} from './useRoomTimes';

type DisplayBoardProps = {
  room: WaitingRoom;
  now: Date;
  isLive: boolean;
  action?: ReactNode;
  onCall?: () => void;
};

export const DisplayBoard = ({room, now, isLive, action, onCall}: DisplayBoardProps) => {
  const {t} = useTranslation('wait');
  const {time, absence} = useRoomTimes(room, now);
  const screen = useWindowDimensions();
  const {gap, barHeight, card} = layOutDisplay(screen, room.doctors.length);
  const status = isLive ? time(now.getTime()) : t('display.reconnecting');
  const fitBar = (text: string, share: number) =>
    fitText(text, {width: share * screen.width, height: barHeight}, 0.45 * barHeight);

  return (
    <View style={[styles.page, {gap, padding: gap}]}>
      <GradientFill gradient="home" />
      <GlassCard style={[styles.bar, {height: barHeight}]}>
        <Text
          role="heading"
          variant="headline"
          tone="inverse"
          numberOfLines={2}
          style={[styles.name, fitBar(room.clinicName, 0.5)]}>
          {room.clinicName}
        </Text>
        {action}
        <Text variant="headline" tone="inverse" style={fitBar(status, 0.25)}>
          {status}
        </Text>
      </GlassCard>
      <View style={[styles.columns, {gap}]}>
        {room.doctors.map(doctor => (
          <DisplayColumn
            key={doctor.id}
            doctor={doctor}
            absence={absence(doctor)}
            card={card}
            onCall={onCall}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1, overflow: 'hidden', backgroundColor: colors.accent},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    paddingVertical: 0,
    paddingHorizontal: space.lg,
  },
  name: {flex: 1, minWidth: 0},
  columns: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
