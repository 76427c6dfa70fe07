import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {linkPath, useTokenPageQuery} from '../../features/api/waitingRoom/waitingRoomApi';
import {useLinkedPage} from '../../features/api/waitingRoom/useLinkedPage';
import type {RouteProps} from '../../features/navigation/routes';
import {space} from '../../shared/theme/metrics';
import {StaleBanner} from '../../shared/ui/lists/StaleBanner';
import {HomeTop} from '../../shared/ui/screen/HomeTop';
import {ScrollScreen} from '../../shared/ui/screen/ScrollScreen';
import {Text} from '../../shared/ui/Text';
import {Wordmark} from '../../widgets/identity/Wordmark';
import {LanguagePicker} from '../../widgets/language/LanguagePicker';
import {LinkUnavailable} from '../../widgets/wait/LinkUnavailable';
import {PlaceCard} from '../../widgets/wait/PlaceCard';
import {TokenCard} from '../../widgets/wait/TokenCard';

export const TokenLinkScreen = ({route: {params}}: RouteProps<'TokenLink'>) => {
  const {t} = useTranslation('wait');
  const source = useLinkedPage(linkPath('tokens', params.key), useTokenPageQuery(params.key));
  const page = source.data;

  if (!page) {
    return <LinkUnavailable source={source} />;
  }
  return (
    <ScrollScreen isUnderStatusBar>
      <HomeTop title={page.clinicName}>
        <TokenCard page={page} />
      </HomeTop>
      <StaleBanner source={source} />
      {page.status === 'waiting' && <PlaceCard page={page} />}
      <View style={styles.foot}>
        <Text tone="secondary" isCentred>
          {t(`linkHelp.${page.status}`)}
        </Text>
        <LanguagePicker variant="link" />
        <Wordmark height={24} />
      </View>
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  foot: {alignItems: 'center', gap: space.sm, paddingHorizontal: space.xl},
});
