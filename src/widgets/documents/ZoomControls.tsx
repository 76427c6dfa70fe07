import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {StyleSheet, View} from 'react-native';

import {colors, shadows} from '../../shared/theme/colors';
import {radii, space} from '../../shared/theme/metrics';
import {IconButton} from '../../shared/ui/IconButton';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';

const ZOOM_STEPS = [0.5, 0.75, 1, 1.5, 2, 3, 4];

type ZoomControlsProps = {zoom: number; onChange: (zoom: number) => void};

export const ZoomControls = ({zoom, onChange}: ZoomControlsProps) => {
  const {t} = useTranslation('device');

  const stepBy = (steps: number) => {
    const next = ZOOM_STEPS[ZOOM_STEPS.indexOf(zoom) + steps];
    return {isDisabled: !next, onPress: () => onChange(next ?? zoom)};
  };

  return (
    <View style={styles.pill}>
      <IconButton icon={ZoomOut} label={t('viewer.zoomOut')} {...stepBy(-1)} />
      <Text variant="label" aria-live="polite">{`${zoom * 100}%`}</Text>
      <IconButton icon={ZoomIn} label={t('viewer.zoomIn')} {...stepBy(1)} />
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    bottom: space.md,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
});
