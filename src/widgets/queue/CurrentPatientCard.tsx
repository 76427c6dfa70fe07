import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type {ShownEntry} from '../../features/api/queue/applyPendingToQueue';
import {useChangeEntry} from '../../features/api/queue/useQueue';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {GlassCard} from '../../shared/ui/GlassCard';
import {IconButton} from '../../shared/ui/IconButton';
import {Text} from '../../shared/ui/Text';
import {usePatientFacts} from '../patients/usePatientFacts';
import {DangerTags} from './DangerTags';
import {MinutesSince} from './EntryTimes';
import {useNextPatient} from './useNextPatient';
import {useOpenEntry} from './useOpenEntry';

/** The current patient, or a button to call the next token. */
export const CurrentPatientCard = ({current}: {current?: ShownEntry}) => {
  const {t} = useTranslation('queue');
  const factsOf = usePatientFacts();
  const changeEntry = useChangeEntry();
  const openEntry = useOpenEntry();
  const {next, open} = useNextPatient();

  if (!current) {
    return (
      <GlassCard style={styles.card}>
        <Text variant="title" tone="inverse" style={styles.textBlock}>
          {t('nobodyInside')}
        </Text>
        {next && <Button variant="white" label={t('callNext')} onPress={open} />}
      </GlassCard>
    );
  }

  return (
    <GlassCard style={styles.card}>
      <View style={styles.textBlock}>
        <Text variant="label" tone="inverse">
          {!current.joiningKey && `${t('token', {token: current.token})} · `}
          {`${t('status.in_consultation')} · `}
          <MinutesSince instant={current.calledAt ?? current.joinedAt} />
        </Text>
        <Text variant="headline" tone="inverse" numberOfLines={2}>
          {current.patient.name}
        </Text>
        <Text tone="inverse">{factsOf(current.patient)}</Text>
        <DangerTags isOnGlass entry={current} />
      </View>
      <View style={styles.actions}>
        <Button
          variant="white"
          label={t('resume')}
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
  resume: {flexShrink: 1},
  actions: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.sm},
});
