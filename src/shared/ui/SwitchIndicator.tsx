import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';

import {colors} from '../theme/colors';
import {radii} from '../theme/metrics';
import {useEasing} from '../theme/motion';

/** Not pressable itself: `SwitchRow` makes the whole row the target. */
export const SwitchIndicator = ({isOn}: {isOn: boolean}) => {
  const easing = useEasing(['backgroundColor', 'transform']);

  return (
    <Animated.View style={[styles.track, isOn && styles.trackOn, easing]}>
      <Animated.View style={[styles.knob, {transform: [{translateX: isOn ? 20 : 0}]}, easing]} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  track: {
    width: 48,
    height: 28,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.icon,
  },
  trackOn: {backgroundColor: colors.accent},
  knob: {width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.surface},
});
