import {useEffect} from 'react';
import {AccessibilityInfo, Platform, StyleSheet} from 'react-native';

import {Text} from './Text';

/** iOS has no live regions, so their text is announced explicitly. */
export const useAnnounceOnIos = (text: string) =>
  useEffect(() => {
    if (Platform.OS === 'ios' && text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);

/** Hidden text that a screen reader speaks whenever it changes. */
export const Announcer = ({text}: {text: string}) => {
  useAnnounceOnIos(text);
  return (
    <Text aria-live="polite" style={styles.hidden}>
      {text}
    </Text>
  );
};

const styles = StyleSheet.create({
  hidden: {position: 'absolute', width: 1, height: 1, overflow: 'hidden'},
});
