import {View, type ViewProps} from 'react-native';

type ChartFrameProps = ViewProps & {title: string; readings: string[]};

/** To a screen reader a chart is one picture that reads out its values. */
export const ChartFrame = ({title, readings, ...rest}: ChartFrameProps) => (
  <View {...rest} accessible role="img" aria-label={`${title}: ${readings.join(', ')}`} />
);
