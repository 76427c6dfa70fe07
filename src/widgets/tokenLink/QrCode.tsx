import {memo} from 'react';
import {create} from 'qrcode';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {colors} from '../../shared/theme/colors';

const SIDE = 208;
const QUIET_MODULES = 2;

export const QrCode = memo(({text, label}: {text: string; label: string}) => {
  const {size, data} = create(text).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  const span = size + 2 * QUIET_MODULES;

  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <Svg
        width={SIDE}
        height={SIDE}
        viewBox={`${-QUIET_MODULES} ${-QUIET_MODULES} ${span} ${span}`}>
        <Path d={squares.join('')} fill={colors.ink} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  code: {alignSelf: 'center'},
});
