import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors} from '../../theme/colors';
import {radii, space} from '../../theme/metrics';
import {CaptionStrip} from '../CaptionStrip';
import {Divider} from '../Divider';

type CardSliceProps = {isFirst: boolean; isLast: boolean; caption?: string; children: ReactNode};

/** One row's share of a card, so that a long card can be virtualised. */
export const CardSlice = ({isFirst, isLast, caption, children}: CardSliceProps) => (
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
  slice: {backgroundColor: colors.surface},
  first: {overflow: 'hidden', borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  last: {
    overflow: 'hidden',
    marginBottom: space.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
