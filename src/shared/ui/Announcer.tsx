import {useEffect} from 'react';
import {AccessibilityInfo, Platform, StyleSheet} from 'react-native';

import {Text} from './Text';

/** iOS has no live regions, so text in one has to be spoken by hand there. */
export const useSpokenOnIos = (text: string) =>
  useEffect(() => {
    if (Platform.OS === 'ios' && text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);

/** Unseen text that a screen reader speaks whenever it changes. */
export const Announcer = ({text}: {text: string}) => {
  useSpokenOnIos(text);
  return (
    <Text aria-live="polite" style={styles.unseen}>
      {text}
    </Text>
  );
};

const styles = StyleSheet.create({
  unseen: {position: 'absolute', width: 1, height: 1, overflow: 'hidden'},
});
