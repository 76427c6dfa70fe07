import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';

import {type Tone, tones} from '../theme/colors';
import {radii, sizes} from '../theme/metrics';
import {Icon} from './Icon';
import {washStyles} from './washStyles';

type IconDiscProps = {icon: LucideIcon; tone?: Tone; size?: number};

/** An icon in a tinted circle, the size of an `InitialsBadge`. */
export const IconDisc = ({icon, tone = 'accent', size = sizes.control}: IconDiscProps) => (
  <View style={[styles.disc, washStyles[tone], {width: size, height: size}]}>
    <Icon icon={icon} size={size / 2} color={tones[tone].text} />
  </View>
);

const styles = StyleSheet.create({
  disc: {borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center'},
});
