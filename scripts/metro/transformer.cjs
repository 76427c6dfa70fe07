const svgTransformer = require('react-native-svg-transformer/react-native');

const {inlinePage} = require('./inlinePage.cjs');
const {readApiUrl} = require('./readApiUrl.cjs');

const checkApiUrl = isRelease => {
  const address = readApiUrl(isRelease ? 'production' : 'development');
  if (!address) {
    throw new Error('API_URL is not set. Copy .env.example to .env, then start Metro again.');
  }
  if (isRelease && !address.startsWith('https://')) {
    throw new Error(`A release build needs an https:// API_URL, not ${address}`);
  }
};

exports.transform = file => {
  if (file.filename === 'index.js') {
    checkApiUrl(!file.options.dev);
  }
  if (file.filename.endsWith('.html')) {
    file.src = `export default ${JSON.stringify(inlinePage(file.filename))};`;
  }
  return svgTransformer.transform(file);
};
