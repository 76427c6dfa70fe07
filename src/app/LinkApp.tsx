import {useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {LANGUAGES} from '../../contract/schemas/languages';
import type {LinkHost, LinkKind} from '../features/api/waitingRoom/linkHost';
import {useMinuteTime} from '../features/clock/useEachMinute';
import {LINK_TEXTS} from '../features/localisation/linkTexts';
import {TranslationProvider} from '../features/localisation/TranslationProvider';
import {addTexts} from '../features/localisation/translator';
import type {Signal} from '../shared/device/subscriptions';
import {DisplayPage} from '../widgets/waitingRoom/DisplayPage';
import {TokenPage} from '../widgets/waitingRoom/TokenPage';

LANGUAGES.forEach(language => addTexts(language, LINK_TEXTS[language]));

export type LinkAppProps = Omit<LinkHost, 'now'> & {
  kind: LinkKind;
  linkKey: string;
  clockOffsetMs: Signal<number>;
  onOpenApp: () => void;
};

/** A token link or a display by itself: no store, session or navigation. */
export const LinkApp = ({device, read, clockOffsetMs, kind, linkKey, onOpenApp}: LinkAppProps) => {
  const offsetMs = useSyncExternalStore(clockOffsetMs.subscribe, clockOffsetMs.get);
  const host = {device, read, now: useMinuteTime({isForeground: device.isForeground, offsetMs})};

  return (
    <SafeAreaProvider>
      <TranslationProvider device={device}>
        <View role="main" style={styles.main}>
          {kind === 'tokens' ? (
            <TokenPage host={host} linkKey={linkKey} onOpenApp={onOpenApp} />
          ) : (
            <DisplayPage host={host} linkKey={linkKey} />
          )}
        </View>
      </TranslationProvider>
    </SafeAreaProvider>
  );
};

const styles = StyleSheet.create({
  main: {flex: 1},
});
