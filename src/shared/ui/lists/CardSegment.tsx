import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors} from '../../theme/colors';
import {radii, sizes, space} from '../../theme/metrics';
import {offscreenStyle} from '../../theme/offscreenStyle';
import {CaptionStrip} from '../CaptionStrip';
import {Divider} from '../Divider';

type CardSegmentProps = {isFirst: boolean; isLast: boolean; caption?: string; children: ReactNode};

/** One row's part of a card, so that a long card can be virtualised. */
export const CardSegment = ({isFirst, isLast, caption, children}: CardSegmentProps) => (
  <>
    {isFirst && !!caption && (
      <View style={[styles.caption, styles.first]}>
        <CaptionStrip caption={caption} />
      </View>
    )}
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  </>
);

const styles = StyleSheet.create({
  caption: {paddingBottom: radii.card, marginBottom: -radii.card, backgroundColor: colors.field},
  slice: {backgroundColor: colors.surface, ...offscreenStyle(sizes.listRow)},
  first: {overflow: 'hidden', borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  last: {
    overflow: 'hidden',
    marginBottom: space.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
