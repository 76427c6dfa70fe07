import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet} from 'react-native';

import {sizes, space} from '../theme/metrics';
import {useLayout} from '../theme/useLayout';
import {Button} from './Button';
import {IconButton} from './IconButton';

type FloatingAddProps = {label: string; onPress: () => void};

/** Goes after a screen's list, which leaves room for it below the last row. */
export const FloatingAdd = (props: FloatingAddProps) =>
  useLayout().isWide ? (
    <Button icon={Plus} {...props} style={styles.corner} />
  ) : (
    <IconButton icon={Plus} variant="accent" {...props} style={[styles.corner, styles.disc]} />
  );

const styles = StyleSheet.create({
  corner: {position: 'absolute', right: space.gutter, bottom: space.md},
  disc: {width: sizes.control, height: sizes.control},
});
