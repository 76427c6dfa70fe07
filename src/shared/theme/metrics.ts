export const space = {xs: 4, sm: 8, gutter: 12, md: 16, lg: 20, xl: 24, xxl: 32} as const;

export const radii = {card: 28, control: 24, row: 16, tick: 8, skeleton: 6, pill: 999} as const;

/** Minimum heights, so that large text can grow a control. */
export const sizes = {
  target: 44,
  control: 48,
  deskRow: 48,
  segments: 50,
  option: 56,
  listRow: 72,
  settingsRow: 76,
  tabBar: 78,
  icon: 24,
  iconStroke: 1.5,
} as const;

export const widths = {
  dialog: 440,
  form: 560,
  reading: 800,
  editor: 1240,
  full: 1480,
  rail: 104,
} as const;
