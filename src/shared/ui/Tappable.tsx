import type {Ref} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import {DIMMED_OPACITY} from '../theme/motion';

type TappableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

/** The base of everything that can be pressed: a button by default, dimmed while pressed. */
export const Tappable = ({role = 'button', style, ...rest}: TappableProps) => (
  <Pressable {...rest} role={role} style={({pressed}) => [style, pressed && styles.pressed]} />
);

const styles = StyleSheet.create({
  pressed: {opacity: DIMMED_OPACITY},
});
