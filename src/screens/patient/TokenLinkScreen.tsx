import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useFreshWindow} from '../../features/api/waitingRoom/useFreshWindow';
import {useLinkedPage} from '../../features/api/waitingRoom/useLinkedPage';
import {useTokenPageQuery} from '../../features/api/waitingRoom/waitingRoomApi';
import {useNow} from '../../features/clock/useClock';
import type {RouteProps} from '../../features/navigation/routes';
import {space} from '../../shared/theme/metrics';
import {StaleBanner} from '../../shared/ui/lists/StaleBanner';
import {HomeHeader} from '../../shared/ui/screen/HomeHeader';
import {ScrollScreen} from '../../shared/ui/screen/ScrollScreen';
import {Text} from '../../shared/ui/Text';
import {LanguageButton} from '../../widgets/language/LanguageButton';
import {Wordmark} from '../../widgets/logo/Wordmark';
import {LinkUnavailable} from '../../widgets/waitingRoom/LinkUnavailable';
import {PositionCard} from '../../widgets/waitingRoom/PositionCard';
import {TokenCard} from '../../widgets/waitingRoom/TokenCard';

export const TokenLinkScreen = ({route: {params}}: RouteProps<'TokenLink'>) => {
  const {t} = useTranslation('wait');
  const source = useLinkedPage('tokens', params.key, useTokenPageQuery({key: params.key}));
  const page = source.data;
  const now = useNow();
  useFreshWindow(source, page?.status === 'waiting');

  if (!page) {
    return <LinkUnavailable source={source} />;
  }
  return (
    <ScrollScreen isUnderStatusBar>
      <HomeHeader title={page.clinicName}>
        <TokenCard entry={page} />
      </HomeHeader>
      <StaleBanner source={source} />
      <PositionCard room={page} entry={page} now={now} />
      <View style={styles.foot}>
        <Text tone="secondary" isCentred>
          {t('linkHelp')}
        </Text>
        <LanguageButton variant="link" />
        <Wordmark height={24} />
      </View>
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  foot: {alignItems: 'center', gap: space.sm, paddingHorizontal: space.xl},
});
