import type {ReactNode} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Curve from '../../../../assets/images/header-curve.svg';
import {colors} from '../../theme/colors';
import {FIXED_PART_SCALE} from '../../theme/largeText';
import {radii, sizes, space} from '../../theme/metrics';
import {useLayout} from '../../theme/useLayout';
import {GradientFill} from '../GradientFill';
import {Text} from '../Text';
import {useIsScreenShown} from './useIsScreenShown';

const LOWER_EDGE_HEIGHT = 26;

export type GradientHeaderProps = {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Puts the children between the title and the actions, which leaves the height to a list. */
  isOneRow?: boolean;
  children?: ReactNode;
};

/** Curved below on a phone, a rounded card when wide. */
export const GradientHeader = ({
  title,
  subtitle,
  actions,
  isOneRow,
  children,
}: GradientHeaderProps) => {
  const {top} = useSafeAreaInsets();
  const {isWide} = useLayout();
  const isShown = useIsScreenShown();

  return (
    <View
      style={[
        styles.top,
        isWide
          ? [styles.slab, {marginTop: top + (isOneRow ? space.md : space.xl)}]
          : {paddingTop: top},
      ]}>
      {isShown && !isWide && <StatusBar barStyle="light-content" />}
      <GradientFill gradient="home" />
      <View style={[styles.content, isWide && styles.wideContent, isOneRow && styles.oneRow]}>
        <View style={styles.bar}>
          <View style={isOneRow ? styles.shortTextBlock : styles.textBlock}>
            <Text
              role="heading"
              variant="headline"
              maxFontSizeMultiplier={FIXED_PART_SCALE}
              tone="inverse"
              numberOfLines={2}>
              {title}
            </Text>
            {!!subtitle && (
              <Text tone="inverse" numberOfLines={2} maxFontSizeMultiplier={FIXED_PART_SCALE}>
                {subtitle}
              </Text>
            )}
          </View>
          {isOneRow && <View style={styles.middle}>{children}</View>}
          {actions}
        </View>
        {!isOneRow && children}
      </View>
      {!isWide && (
        <View aria-hidden style={styles.curve}>
          <Curve width="100%" height={LOWER_EDGE_HEIGHT} color={colors.page} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  top: {overflow: 'hidden', backgroundColor: colors.accent},
  slab: {borderRadius: radii.card},
  content: {gap: space.gutter, paddingHorizontal: space.md, paddingVertical: space.sm},
  wideContent: {paddingHorizontal: space.xl, paddingVertical: space.lg},
  bar: {minHeight: sizes.option, flexDirection: 'row', alignItems: 'center', gap: space.sm},
  textBlock: {flex: 1},
  oneRow: {paddingVertical: space.gutter},
  shortTextBlock: {minWidth: 112},
  middle: {flex: 1, marginHorizontal: space.sm},
  curve: {marginBottom: -1},
});
