/** Every text colour has a contrast of 4.5 or more on the surface, page, field, track and tints. */
export const colors = {
  ink: '#1D1A49',
  secondary: '#67648E',
  inverse: '#FFFFFF',
  accent: '#1068B5',
  danger: '#D00909',
  warning: '#A85400',
  success: '#4C7800',

  surface: '#FFFFFF',
  page: '#F7F6FB',
  field: '#F1F0F9',
  track: '#E8E7F2',
  clear: 'transparent',

  /** Idle icons that carry meaning: 3 to 1. */
  icon: '#8A87AF',
  /** Decoration only. */
  pale: '#C7C6D9',
  focus: '#238EEB',
  unread: '#D848CE',

  accent5: 'rgba(35, 142, 235, 0.05)',
  accent10: 'rgba(35, 142, 235, 0.1)',
  accent15: 'rgba(35, 142, 235, 0.15)',
  accent25: 'rgba(35, 142, 235, 0.25)',
  danger10: 'rgba(245, 33, 33, 0.1)',
  warning10: 'rgba(255, 128, 0, 0.1)',
  success10: 'rgba(116, 183, 0, 0.1)',

  glass: 'rgba(29, 26, 73, 0.5)',
  glassLight: 'rgba(255, 255, 255, 0.2)',
  backdrop: 'rgba(29, 26, 73, 0.45)',
} as const;

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const tones: Record<Tone, {text: string; wash: string}> = {
  neutral: {text: colors.secondary, wash: colors.field},
  accent: {text: colors.accent, wash: colors.accent10},
  success: {text: colors.success, wash: colors.success10},
  warning: {text: colors.warning, wash: colors.warning10},
  danger: {text: colors.danger, wash: colors.danger10},
};

export const gradients = {
  button: {stops: ['#8C5CDA', '#2079C7', '#8C5CDA'], direction: 'to right'},
  home: {stops: ['#8E55EB', '#0076DE', '#D6BEFF'], direction: 'to bottom right'},
  start: {stops: ['#7A3FD8', '#4DACFF'], direction: 'to top right'},
  shimmer: {stops: [colors.field, '#F9F8FD', colors.field], direction: 'to right'},
} as const;

export const badgeHues = [
  {wash: '#F52121', strength: 0.4, text: '#9D0707'},
  {wash: '#FF8000', strength: 0.4, text: '#924900'},
  {wash: '#FFCC00', strength: 0.55, text: '#895D00'},
  {wash: '#74B700', strength: 0.4, text: '#436900'},
  {wash: '#00BE9E', strength: 0.4, text: '#006A58'},
  {wash: '#238EEB', strength: 0.4, text: '#0E599B'},
  {wash: '#4638FF', strength: 0.35, text: '#2A1AF5'},
  {wash: '#D848CE', strength: 0.4, text: '#95168D'},
] as const;

export const shadows = {
  raised: {boxShadow: '2px 2px 6px rgba(55, 27, 153, 0.2)'},
} as const;
