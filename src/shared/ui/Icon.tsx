import {memo} from 'react';
import type {LucideIcon} from 'lucide-react-native';

import {colors} from '../theme/colors';
import {sizes} from '../theme/metrics';

type IconProps = {icon: LucideIcon; size?: number; color?: string; strokeWidth?: number};

/** Always decoration: the control around it carries the label. */
export const Icon = memo(
  ({
    icon: Glyph,
    size = sizes.icon,
    color = colors.icon,
    strokeWidth = sizes.iconStroke,
  }: IconProps) => <Glyph aria-hidden size={size} color={color} strokeWidth={strokeWidth} />,
);
