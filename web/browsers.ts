/** The oldest browsers that each page is built for. `public/checkBrowser.js` turns older ones away. */
export const OLDEST_BROWSERS = {
  app: ['chrome98', 'firefox104', 'safari16.4'],
  link: ['chrome69', 'firefox78', 'safari12.1'],
};
