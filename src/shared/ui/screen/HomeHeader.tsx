import type {ReactNode} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Path} from 'react-native-svg';

import {colors} from '../../theme/colors';
import {FIXED_PART_SCALE} from '../../theme/largeText';
import {radii, sizes, space} from '../../theme/metrics';
import {useLayout} from '../../theme/useLayout';
import {GradientFill} from '../GradientFill';
import {Text} from '../Text';
import {HeaderRefresh} from './HeaderRefresh';
import {useIsScreenShown} from './useIsScreenShown';

const LOWER_EDGE_HEIGHT = 26;

type HomeHeaderProps = {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Puts the children between the title and the actions, which leaves the height to a list. */
  isOneRow?: boolean;
  children?: ReactNode;
};

/** The gradient header of a home screen: curved below on a phone, a rounded card when wide. */
export const HomeHeader = ({title, subtitle, actions, isOneRow, children}: HomeHeaderProps) => {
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
          <HeaderRefresh variant="glass" />
          {actions}
        </View>
        {!isOneRow && children}
      </View>
      {!isWide && (
        <View aria-hidden style={styles.curve}>
          <Svg
            width="100%"
            height={LOWER_EDGE_HEIGHT}
            viewBox="0 0 100 26"
            preserveAspectRatio="none">
            <Path d="M0 8Q50 42 100 8V26H0Z" fill={colors.page} />
          </Svg>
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
