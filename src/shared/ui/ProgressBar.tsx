import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {colors} from '../theme/colors';
import {radii} from '../theme/metrics';
import {easingStyle} from '../theme/motion';
import {AnimatedView} from './AnimatedView';

type ProgressBarProps = {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  style?: StyleProp<ViewStyle>;
};

export const ProgressBar = ({label, fraction, style}: ProgressBarProps) => {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}>
      <AnimatedView style={[styles.fill, {width: `${percent}%`}, styles.easing]} />
    </View>
  );
};

const styles = StyleSheet.create({
  easing: easingStyle(['width']),
  track: {borderRadius: radii.pill, overflow: 'hidden', backgroundColor: colors.track},
  fill: {height: 8, borderRadius: radii.pill, backgroundColor: colors.accent},
});
