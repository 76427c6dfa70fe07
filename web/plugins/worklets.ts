import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

const SOURCE_FILE = /\.(m?js|tsx?)$/;
const OTHER_LIBRARY =
  /node_modules\/(?!@gorhom|react-native-(reanimated|worklets|gesture-handler|sortables))/;
const HAS_WORKLET =
  /['"]worklet['"]|\buse(Animated[A-Z]\w+|DerivedValue|FrameCallback|\w+Gesture)\(|\bGesture\./;

/**
 * Animations learn what they depend on from the worklets Babel plugin, and silently do nothing
 * without it. Babel is slow, so it sees only the files that hold a worklet.
 */
export const worklets = (): Plugin => ({
  name: 'turnwell:worklets',
  transform: {
    filter: {id: {include: SOURCE_FILE, exclude: OTHER_LIBRARY}, code: HAS_WORKLET},
    handler: async (source, filename) => {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {plugins: ['jsx']},
        plugins: [
          ['react-native-worklets/plugin', {omitNativeOnlyData: true, disableSourceMaps: true}],
        ],
      });
      return result?.code ? {code: result.code, map: result.map} : null;
    },
  },
});
