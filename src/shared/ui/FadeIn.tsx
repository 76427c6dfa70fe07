import {StyleSheet, type ViewProps} from 'react-native';

import {keyframesStyle} from '../theme/motion';
import {AnimatedView} from './AnimatedView';

/** A view that fades in as it mounts. */
export const FadeIn = ({style, ...rest}: ViewProps) => (
  <AnimatedView {...rest} style={[style, styles.fadeIn]} />
);

const styles = StyleSheet.create({
  fadeIn: keyframesStyle({from: {opacity: 0}, to: {opacity: 1}}),
});
