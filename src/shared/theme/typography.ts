export const typography = {
  caption: {fontSize: 12},
  small: {fontSize: 13},
  body: {fontSize: 14},
  label: {fontSize: 14, fontWeight: '500'},
  value: {fontSize: 16},
  rowTitle: {fontSize: 16, fontWeight: '500'},
  figure: {fontSize: 16, fontWeight: '700'},
  title: {fontSize: 18, fontWeight: '500'},
  header: {fontSize: 18, fontWeight: '600'},
  headline: {fontSize: 24, fontWeight: '700'},
  display: {fontSize: 28, fontWeight: '600'},
} as const;
