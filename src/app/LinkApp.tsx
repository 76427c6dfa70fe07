import {type ComponentType, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {LANGUAGES} from '../../contract/schemas/languages';
import type {LinkHost} from '../features/api/waitingRoom/linkHost';
import {useMinuteTime} from '../features/clock/useEachMinute';
import {LINK_TEXTS} from '../features/localisation/linkTexts';
import {TranslationProvider} from '../features/localisation/TranslationProvider';
import {addTexts} from '../features/localisation/translator';
import type {Signal} from '../shared/device/subscriptions';
import type {LinkPageProps} from '../widgets/waitingRoom/LinkPage';

LANGUAGES.forEach(language => addTexts(language, LINK_TEXTS[language]));

export type LinkAppProps = Omit<LinkHost, 'now'> &
  Omit<LinkPageProps, 'host'> & {
    clockOffsetMs: Signal<number>;
    Page: ComponentType<LinkPageProps>;
  };

/** A token link or a display by itself: no store, session or navigation. */
export const LinkApp = ({Page, clockOffsetMs, kind, linkKey, onOpenApp, ...rest}: LinkAppProps) => {
  const offsetMs = useSyncExternalStore(clockOffsetMs.subscribe, clockOffsetMs.get);
  const host = {...rest, now: useMinuteTime({isForeground: rest.device.isForeground, offsetMs})};

  return (
    <SafeAreaProvider>
      <TranslationProvider>
        <View role="main" style={styles.main}>
          <Page host={host} kind={kind} linkKey={linkKey} onOpenApp={onOpenApp} />
        </View>
      </TranslationProvider>
    </SafeAreaProvider>
  );
};

const styles = StyleSheet.create({
  main: {flex: 1},
});
