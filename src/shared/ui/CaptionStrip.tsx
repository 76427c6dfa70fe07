import {StyleSheet} from 'react-native';

import {space} from '../theme/metrics';
import {Text} from './Text';

export type Caption = string | readonly string[];

export const joinCaption = (caption: Caption) => [caption].flat().join('  |  ');

export const CaptionStrip = ({caption}: {caption: Caption}) => (
  <Text
    role="heading"
    aria-level={2}
    variant="label"
    tone="secondary"
    isCentred
    style={styles.strip}>
    {joinCaption(caption)}
  </Text>
);

const styles = StyleSheet.create({
  strip: {paddingVertical: space.gutter, paddingHorizontal: space.lg},
});
