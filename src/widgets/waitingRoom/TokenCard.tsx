import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {TokenPage} from '../../../contract/schemas/waitingRoom';
import {space} from '../../shared/theme/metrics';
import {useAnnounceOnIos} from '../../shared/ui/Announcer';
import {GlassCard} from '../../shared/ui/GlassCard';
import {Text} from '../../shared/ui/Text';

export const TokenCard = ({page: {token, status, peopleAhead, doctor}}: {page: TokenPage}) => {
  const {t} = useTranslation('wait');
  const waitingText =
    peopleAhead > 0 ? t('standing.ahead', {people: peopleAhead}) : t('standing.next');
  const statusText = status === 'waiting' ? waitingText : t(`standing.${status}`);
  useAnnounceOnIos(statusText);

  return (
    <GlassCard style={styles.card}>
      <View accessible role="group" aria-label={t('tokenNumber', {token})}>
        <Text tone="inverse" isCentred>
          {t('token')}
        </Text>
        <Text tone="inverse" isCentred maxFontSizeMultiplier={1.3} style={styles.token}>
          {token}
        </Text>
      </View>
      <View style={styles.textBlock}>
        <Text aria-live="polite" variant="headline" tone="inverse">
          {statusText}
        </Text>
        <Text variant="value" tone="inverse">
          {doctor.displayName}
        </Text>
        {status === 'waiting' && doctor.nowServing !== null && (
          <Text tone="inverse">{t('nowServingToken', {token: doctor.nowServing})}</Text>
        )}
      </View>
    </GlassCard>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  token: {minWidth: 84, fontSize: 56, fontWeight: '700'},
  textBlock: {flex: 1, gap: space.xs},
});
