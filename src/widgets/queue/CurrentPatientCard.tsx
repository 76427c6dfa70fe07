import {StyleSheet, View} from 'react-native';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type {ShownEntry} from '../../features/api/queue/applyPendingToQueue';
import {useChangeEntry} from '../../features/api/queue/useQueue';
import {colors} from '../../shared/theme/colors';
import {radii, space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {Button} from '../../shared/ui/Button';
import {GlassCard} from '../../shared/ui/GlassCard';
import {IconButton} from '../../shared/ui/IconButton';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {usePatientFacts} from '../patients/usePatientFacts';
import {EntryReadings, useReadings} from './EntryReadings';
import {MinutesSince} from './EntryTimes';
import {useNextPatient} from './useNextPatient';
import {useOpenEntry} from './useOpenEntry';

const Readings = ({entry}: {entry: ShownEntry}) => {
  const readings = useReadings(entry);
  return (
    readings && (
      <View style={styles.readings}>
        <EntryReadings {...readings} entry={entry} style={styles.vitals} />
      </View>
    )
  );
};

/** The current patient, or a button to call the next token. */
export const CurrentPatientCard = ({current}: {current?: ShownEntry}) => {
  const {t} = useTranslation('queue');
  const factsOf = usePatientFacts();
  const changeEntry = useChangeEntry();
  const openEntry = useOpenEntry();
  const {next, open} = useNextPatient({isOffered: !current});
  const {hasTwoPanes} = useLayout();
  const cardStyle = [styles.card, hasTwoPanes && styles.low];

  if (!current) {
    return (
      <GlassCard style={cardStyle}>
        <Text variant="title" tone="inverse" style={styles.textBlock}>
          {t('nobodyInside')}
        </Text>
        {next && (
          <Button variant="white" label={t('callNext')} shortcut="nextPatient" onPress={open} />
        )}
      </GlassCard>
    );
  }

  return (
    <GlassCard style={cardStyle}>
      <View style={styles.textBlock}>
        <Text variant="label" tone="inverse">
          {!current.joiningKey && `${t('token', {token: current.token})} · `}
          {`${t('status.in_consultation')} · `}
          <MinutesSince instant={current.calledAt ?? current.joinedAt} />
        </Text>
        <Text variant={hasTwoPanes ? 'header' : 'headline'} tone="inverse" numberOfLines={2}>
          {current.patient.name}
        </Text>
        <Text tone="inverse" numberOfLines={hasTwoPanes ? 1 : undefined}>
          {[factsOf(current.patient), current.complaint].filter(Boolean).join(' · ')}
        </Text>
        <Readings entry={current} />
      </View>
      <View style={styles.actions}>
        <Button
          variant="white"
          label={t('resume')}
          shortcut="nextPatient"
          onPress={() => openEntry(current)}
          style={styles.resume}
        />
        <IconButton
          variant="glass"
          icon={Undo2}
          label={t('moves.sendBack')}
          onPress={() => changeEntry(current, {status: 'waiting'})}
        />
      </View>
    </GlassCard>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.gutter},
  textBlock: {flexGrow: 1, flexShrink: 1, flexBasis: 220, gap: 2},
  low: {paddingVertical: space.sm, paddingLeft: space.lg},
  readings: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginVertical: 2,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  vitals: {flexShrink: 1, paddingHorizontal: 10, paddingVertical: 2},
  resume: {flexShrink: 1},
  actions: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.sm},
});
