import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet} from 'react-native';

import {sizes, space} from '../theme/metrics';
import {IconButton} from './IconButton';

type FloatingAddProps = {label: string; onPress: () => void};

/** Goes after a screen's list, which leaves room for it below the last row. */
export const FloatingAdd = ({label, onPress}: FloatingAddProps) => (
  <IconButton icon={Plus} variant="accent" label={label} onPress={onPress} style={styles.button} />
);

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.gutter,
    bottom: space.md,
    width: sizes.control,
    height: sizes.control,
  },
});
