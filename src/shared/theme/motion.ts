import {useReducedMotion} from 'react-native-reanimated';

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

/** A style for an `Animated.View` that eases changes, unless the device asks for less motion. */
export const useEasing = (properties: EasedProperty[], durationMs: number = durationsMs.standard) =>
  ({
    transitionProperty: properties,
    transitionDuration: useReducedMotion() ? 0 : durationMs,
    transitionTimingFunction: 'ease-out',
  }) as const;
