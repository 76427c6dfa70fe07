import {Platform, type ViewStyle} from 'react-native';

// React Native and the browser draw the same gradient under different names.
const BACKGROUND_IMAGE = Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage';

type Gradient = {direction: string; stops: readonly string[]};

/** A view's own background, which costs far less than the same gradient in SVG. */
export const gradientStyle = ({direction, stops}: Gradient): ViewStyle => ({
  [BACKGROUND_IMAGE]: `linear-gradient(${direction}, ${stops.join(', ')})`,
});
