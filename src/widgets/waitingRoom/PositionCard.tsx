import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {positionBehind} from '../../../contract/rules/queue/positions';
import type {Token} from '../../../contract/schemas/waitingRoom';
import {space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {FigurePill} from '../../shared/ui/FigurePill';
import {Notice} from '../../shared/ui/Notice';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {type RoomTiming, useRoomTimes} from './useRoomTimes';

type PositionCardProps = {room: RoomTiming; entry: Token; now: Date; children?: ReactNode};

export const PositionCard = ({room, entry, now, children}: PositionCardProps) => {
  const {t} = useTranslation(['wait', 'common']);
  const {time, minutes, absence} = useRoomTimes(room, now);
  const {doctor, bookedFor, expectedFrom, expectedTo} = entry;
  if (!expectedFrom || !expectedTo) {
    return null;
  }
  const awayText = absence(doctor);
  // Computed on the device, so that it counts down between events.
  const {position, peopleAhead, estimatedWaitMin} = positionBehind(
    entry.peopleAhead,
    doctor.calledAt,
    {avgConsultMin: room.avgConsultMin, availableAt: doctor.availableAt, now},
  );

  const wordWindow = (from: number, to: number) => {
    if (to <= now.getTime()) {
      return t('window.overdue');
    }
    return from <= now.getTime()
      ? t('window.by', {to: time(to)})
      : t('window.between', {from: time(from), to: time(to)});
  };

  const figures = [
    [t('position'), position],
    [t('peopleAhead'), peopleAhead],
    [
      t('estimatedWait'),
      estimatedWaitMin ? t('common:units.about', {amount: minutes(estimatedWaitMin)}) : minutes(0),
    ],
    [t('window.label'), wordWindow(Date.parse(expectedFrom), Date.parse(expectedTo))],
    ...(bookedFor ? [[t('bookedFor'), time(Date.parse(bookedFor))] as const] : []),
  ] as const;

  return (
    <Card variant="form" style={styles.card}>
      <View style={styles.figures}>
        {figures.map(([label, value]) => (
          <FigurePill
            key={label}
            label={label}
            value={value}
            style={typeof value === 'number' ? styles.count : styles.time}
          />
        ))}
      </View>
      <Text variant="small" tone="secondary" isCentred>
        {t('window.help')}
      </Text>
      {awayText && <Notice tone="warning" title={awayText} text={t('awayHelp')} />}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: space.gutter},
  figures: {flexDirection: 'row', flexWrap: 'wrap', gap: space.gutter},
  count: {flexGrow: 1, flexBasis: '45%'},
  time: {flexGrow: 1, flexBasis: 260},
});
