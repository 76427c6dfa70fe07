import {StyleSheet, View} from 'react-native';

import {isActive} from '../../../contract/rules/queue/moves';
import type {Token} from '../../../contract/schemas/waitingRoom';
import {space} from '../../shared/theme/metrics';
import {useAnnounceOnIos} from '../../shared/ui/Announcer';
import {GlassCard} from '../../shared/ui/GlassCard';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';

/** `name` says whose it is, where a family's tokens are shown together. */
export const TokenCard = ({entry, name}: {entry: Token; name?: string}) => {
  const {token, formerToken, status, peopleAhead, doctor} = entry;
  const isStranded = (entry.hasDoctorLeft || doctor.isOnLeave) && isActive(entry);
  const standing = isStranded ? 'stranded' : status;
  const {t} = useTranslation('wait');
  const waitingText =
    peopleAhead > 0 ? t('standing.ahead', {people: peopleAhead}) : t('standing.next');
  const statusText = standing === 'waiting' ? waitingText : t(`standing.${standing}`);
  useAnnounceOnIos(name ? `${name}: ${statusText}` : statusText);

  return (
    <GlassCard role={name ? 'group' : undefined} aria-label={name} style={styles.card}>
      <View accessible role="group" aria-label={t('tokenNumber', {token})}>
        <Text tone="inverse" isCentred>
          {t('token')}
        </Text>
        <Text tone="inverse" isCentred maxFontSizeMultiplier={1.3} style={styles.token}>
          {token}
        </Text>
      </View>
      <View style={styles.textBlock}>
        {!!name && (
          <Text variant="rowTitle" tone="inverse">
            {name}
          </Text>
        )}
        <Text aria-live="polite" variant="headline" tone="inverse">
          {statusText}
        </Text>
        <Text variant="value" tone="inverse">
          {doctor.displayName}
        </Text>
        {status === 'waiting' && doctor.nowServing !== null && (
          <Text tone="inverse">{t('nowServingToken', {token: doctor.nowServing})}</Text>
        )}
        {formerToken !== null && isActive(entry) && (
          <Text tone="inverse">{t('movedFrom', {token: formerToken})}</Text>
        )}
        {standing !== 'waiting' && <Text tone="inverse">{t(`nextStep.${standing}`)}</Text>}
      </View>
    </GlassCard>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  token: {minWidth: 84, fontSize: 56, fontWeight: '700'},
  textBlock: {flex: 1, gap: space.xs},
});
