import {Platform, type ViewStyle} from 'react-native';

export const durationsMs = {
  standard: 180,
  press: 110,
  thumb: 260,
  shimmer: 1400,
  spinnerDelay: 1000,
  toast: 3000,
} as const;

export const DIMMED_OPACITY = 0.7;

type EasedProperty = 'transform' | 'opacity' | 'backgroundColor' | 'borderColor' | 'width' | 'left';

const toCssName = (property: string) => property.replace('Color', '-color');

/** A style for an `AnimatedView` that eases changes to these properties. */
export const easingStyle = (
  properties: EasedProperty[],
  durationMs: number = durationsMs.standard,
) =>
  ({
    transitionProperty: Platform.OS === 'web' ? properties.map(toCssName).join() : properties,
    transitionDuration: `${durationMs}ms`,
    transitionTimingFunction: 'ease-out',
  }) as ViewStyle;

/** A style for an `AnimatedView` that plays as it mounts. A browser takes it only from a style sheet. */
export const keyframesStyle = (
  keyframes: {from: ViewStyle; to: ViewStyle},
  {durationMs = Number(durationsMs.standard), isEndless = false} = {},
) =>
  ({
    [Platform.OS === 'web' ? 'animationKeyframes' : 'animationName']: keyframes,
    animationDuration: `${durationMs}ms`,
    ...(isEndless && {animationIterationCount: 'infinite', animationTimingFunction: 'linear'}),
  }) as ViewStyle;
