import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors} from '../theme/colors';
import {radii} from '../theme/metrics';
import {type Caption, CaptionStrip} from './CaptionStrip';
import {Card} from './Card';

type GroupedCardProps = ComponentProps<typeof Card> & {caption: Caption};

export const GroupedCard = ({caption, variant, children, style, ...rest}: GroupedCardProps) => (
  <View {...rest} style={[styles.slab, style]}>
    <CaptionStrip caption={caption} />
    <Card variant={variant} style={styles.card}>
      {children}
    </Card>
  </View>
);

const styles = StyleSheet.create({
  slab: {backgroundColor: colors.field, borderRadius: radii.card},
  card: {flexGrow: 1, flexShrink: 1},
});
