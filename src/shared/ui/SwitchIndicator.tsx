import {StyleSheet} from 'react-native';

import {colors} from '../theme/colors';
import {radii} from '../theme/metrics';
import {easingStyle} from '../theme/motion';
import {AnimatedView} from './AnimatedView';

/** Not pressable itself: `SwitchRow` makes the whole row the target. */
export const SwitchIndicator = ({isOn}: {isOn: boolean}) => {
  return (
    <AnimatedView style={[styles.track, isOn && styles.trackOn, styles.easing]}>
      <AnimatedView
        style={[styles.knob, {transform: [{translateX: isOn ? 20 : 0}]}, styles.easing]}
      />
    </AnimatedView>
  );
};

const styles = StyleSheet.create({
  easing: easingStyle(['backgroundColor', 'transform']),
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
