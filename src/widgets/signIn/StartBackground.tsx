import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';

import {colors} from '../../shared/theme/colors';
import {GradientFill} from '../../shared/ui/GradientFill';

const GLOWS = [
  {cx: '12%', cy: '20%', r: '42%'},
  {cx: '92%', cy: '58%', r: '46%'},
  {cx: '35%', cy: '100%', r: '38%'},
];

/** The start screen's gradient and its glows. Paints its parent. */
export const StartBackground = () => (
  <View aria-hidden style={StyleSheet.absoluteFill}>
    <GradientFill gradient="start" />
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id="glow">
            <Stop offset={0} stopColor={colors.unread} stopOpacity={0.45} />
            <Stop offset={1} stopColor={colors.unread} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {GLOWS.map(glow => (
          <Circle key={glow.cx} {...glow} fill="url(#glow)" />
        ))}
      </Svg>
    </View>
  </View>
);
