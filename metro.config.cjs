const {createHash} = require('node:crypto');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const {inlinePage} = require('./scripts/metro/inlinePage.cjs');
const {readApiUrl} = require('./scripts/metro/readApiUrl.cjs');

const defaults = getDefaultConfig(__dirname);

// Metro cannot see that the API's address or the WebView's script has changed.
const unseenInputs = [
  readApiUrl('development'),
  readApiUrl('production'),
  inlinePage(require.resolve('./src/shared/native/documentPage/page.html')),
];

module.exports = mergeConfig(defaults, {
  cacheVersion: createHash('sha256').update(unseenInputs.join('\n')).digest('hex'),
  transformer: {babelTransformerPath: require.resolve('./scripts/metro/transformer.cjs')},
  resolver: {
    assetExts: defaults.resolver.assetExts.filter(
      extension => !['svg', 'html'].includes(extension),
    ),
    sourceExts: [...defaults.resolver.sourceExts, 'svg', 'html'],
  },
});
