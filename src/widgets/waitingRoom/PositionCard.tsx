import type {ReactNode} from 'react';
import {addMinutes} from 'date-fns/addMinutes';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {positionBehind} from '../../../contract/rules/queue/positions';
import type {TokenPage} from '../../../contract/schemas/waitingRoom';
import {useNow} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {FigurePill} from '../../shared/ui/FigurePill';
import {Notice} from '../../shared/ui/Notice';
import {useAwayText} from './useAwayText';

export const PositionCard = ({page, children}: {page: TokenPage; children?: ReactNode}) => {
  const {t} = useTranslation(['wait', 'common']);
  const {minutes, time} = useFormats();
  const {doctor, avgConsultMin, utcOffsetMin} = page;
  const now = useNow();
  const awayText = useAwayText(doctor.awayUntil, utcOffsetMin);
  // Computed on the device, so that it counts down between events.
  const {position, peopleAhead, estimatedWaitMin} = positionBehind(
    page.peopleAhead,
    doctor.calledAt,
    {
      avgConsultMin,
      now,
    },
  );
  const resumesAt = awayText && doctor.awayUntil ? doctor.awayUntil : now;

  const figures = [
    [t('position'), position],
    [t('peopleAhead'), peopleAhead],
    [
      t('estimatedWait'),
      estimatedWaitMin ? t('common:units.about', {amount: minutes(estimatedWaitMin)}) : minutes(0),
    ],
    [t('expectedAt'), time(addMinutes(resumesAt, estimatedWaitMin).getTime(), utcOffsetMin)],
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
