export const typography = {
  caption: {fontSize: 12},
  small: {fontSize: 13},
  body: {fontSize: 14},
  label: {fontSize: 14, fontWeight: '500'},
  // A wrong dose harms as much as a wrong medicine, so the two are the same size.
  medicine: {fontSize: 15, fontWeight: '600'},
  directions: {fontSize: 15},
  value: {fontSize: 16},
  rowTitle: {fontSize: 16, fontWeight: '500'},
  name: {fontSize: 15, fontWeight: '600'},
  figure: {fontSize: 16, fontWeight: '700'},
  title: {fontSize: 18, fontWeight: '500'},
  header: {fontSize: 18, fontWeight: '600'},
  token: {fontSize: 20, fontWeight: '700'},
  headline: {fontSize: 24, fontWeight: '700'},
  display: {fontSize: 28, fontWeight: '600'},
} as const;
