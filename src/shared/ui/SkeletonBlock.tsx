import {type DimensionValue, StyleSheet, View} from 'react-native';

import {colors} from '../theme/colors';
import {radii} from '../theme/metrics';
import {lazyPart} from './lazyPart';
import {useIsSlow} from './useIsSlow';

const Shimmer = lazyPart(() => import('./Shimmer').then(m => m.Shimmer));

type SkeletonBlockProps = {width?: DimensionValue; height?: number; radius?: number};

/** Starts to shimmer only when the wait is long, so that a quick load pays for no animation. */
export const SkeletonBlock = ({
  width = '100%',
  height = 14,
  radius = radii.skeleton,
}: SkeletonBlockProps) => {
  const isShimmering = useIsSlow(true);

  return (
    <View aria-hidden style={[styles.block, {width, height, borderRadius: radius}]}>
      {isShimmering && <Shimmer />}
    </View>
  );
};

const styles = StyleSheet.create({
  block: {overflow: 'hidden', backgroundColor: colors.field},
});
