import {StyleSheet, View} from 'react-native';

import type {LinkHost} from '../../features/api/waitingRoom/linkHost';
import {useFreshWindow} from '../../features/api/waitingRoom/useFreshWindow';
import {useLinkedPage} from '../../features/api/waitingRoom/useLinkedPage';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {StaleBanner} from '../../shared/ui/lists/StaleBanner';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {Wordmark} from '../logo/Wordmark';
import {LinkFrame} from './LinkFrame';
import {LinkUnavailable} from './LinkUnavailable';
import {OtherLanguages} from './OtherLanguages';
import {PositionCard} from './PositionCard';
import {TokenHeader} from './TokenHeader';

type TokenPageProps = {host: LinkHost; linkKey: string; onOpenApp: () => void};

export const TokenPage = ({host, linkKey, onOpenApp}: TokenPageProps) => {
  const {t} = useTranslation('wait');
  const source = useLinkedPage(host, 'tokens', linkKey);
  const page = source.data;
  useFreshWindow(source, page?.status === 'waiting');

  return (
    <LinkFrame>
      {page ? (
        <>
          <TokenHeader page={page} />
          <StaleBanner source={source} />
          <PositionCard room={page} entry={page} now={host.now} />
        </>
      ) : (
        <LinkUnavailable source={source} />
      )}
      {!source.isLoading && (
        <View style={styles.foot}>
          {page && (
            <Text tone="secondary" isCentred>
              {t('linkHelp')}
            </Text>
          )}
          <OtherLanguages device={host.device} />
          <Button variant="link" label={t('openApp')} onPress={onOpenApp} />
          <Wordmark height={24} />
        </View>
      )}
    </LinkFrame>
  );
};

const styles = StyleSheet.create({
  foot: {alignItems: 'center', gap: space.sm, paddingHorizontal: space.xl},
});
